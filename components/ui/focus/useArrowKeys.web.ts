import { useEffect } from "react";
import { nearest, type Direction } from "./nearest";

const DIRECTIONS: Record<string, Direction> = {
  ArrowUp: "up",
  ArrowDown: "down",
  ArrowLeft: "left",
  ArrowRight: "right",
};
const FIELDS = "input, textarea, select";
const CONTROLS = `${FIELDS}, button:not(:disabled), [role][tabindex="0"]:not([role="group"], [role="img"])`;
const COVERED = '[inert], [aria-hidden="true"]';
const SCROLL_SHARE = 0.6;

function controls(): { element: HTMLElement; box: DOMRect }[] {
  return [...document.querySelectorAll<HTMLElement>(CONTROLS)]
    .filter((element) => !element.closest(`${COVERED}, [role="application"]`))
    .map((element) => ({ element, box: element.getBoundingClientRect() }))
    .filter(({ box }) => box.height > 0);
}

function scrollAreaOf(focused: HTMLElement): HTMLElement | undefined {
  const shown = [...document.querySelectorAll<HTMLElement>("[data-scroll-area]")].filter(
    (area) => area.clientHeight > 0 && !area.closest(COVERED),
  );
  return shown.findLast((area) => area.contains(focused)) ?? shown.at(-1);
}

/** A field keeps the keys that move its caret or change its choice. */
function fieldWantsKey(field: Element, direction: Direction): boolean {
  const sideways = direction === "left" || direction === "right";
  if (!(field instanceof HTMLInputElement || field instanceof HTMLTextAreaElement)) return sideways;
  if (!sideways && field instanceof HTMLInputElement) return false;
  const backward = direction === "left" || direction === "up";
  return backward ? field.selectionEnd !== 0 : field.selectionStart !== field.value.length;
}

function move(focused: HTMLElement, direction: Direction): void {
  const area = scrollAreaOf(focused);
  const all = controls().filter(({ element }) => element !== focused);
  const inside = all.filter(({ element }) => area?.contains(element));
  const view = area?.getBoundingClientRect();
  if (!focused.matches(`${CONTROLS}, [data-scroll-area] *`) || focused.closest(COVERED))
    return (
      inside.find(({ box }) => box.top >= view!.top && box.top < view!.bottom) ?? all[0]
    )?.element.focus();

  const from = focused.getBoundingClientRect();
  const next = nearest(from, inside, direction);
  const sign = { up: -1, down: 1, left: 0, right: 0 }[direction];
  const towardArea = view && (area?.contains(focused) || sign * (view.top - from.top) > 0);
  // Text between two controls is scrolled through, not jumped over.
  if (area && towardArea && sign !== 0) {
    const beyond = next && (sign > 0 ? next.box.top - view.bottom : view.top - next.box.bottom);
    if (beyond === undefined || beyond > view.height * SCROLL_SHARE) {
      const before = area.scrollTop;
      area.scrollTop += sign * area.clientHeight * SCROLL_SHARE;
      if (area.scrollTop !== before) return;
    }
  }
  const outside = all.filter((control) => !inside.includes(control));
  const inView = inside.filter(({ box }) => box.bottom > view!.top && box.top < view!.bottom);
  const inArea = area?.contains(focused);
  // The focused control may have scrolled out of view, so the way out starts at the area's edge.
  const edge = view &&
    sign !== 0 && { top: view.top, bottom: view.bottom, left: from.left, right: from.right };
  const target = inArea
    ? (next ?? nearest(edge || from, outside, direction))
    : nearest(from, [...outside, ...(sign > 0 ? inside : inView)], direction);
  if (target) target.element.focus();
  else if (area) area.scrollTop += sign * area.clientHeight * SCROLL_SHARE;
}

function onKey(event: KeyboardEvent): void {
  const direction = DIRECTIONS[event.key];
  const focused = event.target as HTMLElement;
  if (
    !direction ||
    event.defaultPrevented ||
    event.altKey ||
    event.ctrlKey ||
    event.metaKey ||
    event.shiftKey
  )
    return;
  // Fields stop their keys from bubbling. Anything else, such as the map, gets its turn first.
  const inField = focused.matches(FIELDS);
  if (inField !== (event.eventPhase === Event.CAPTURING_PHASE)) return;
  if (inField && fieldWantsKey(focused, direction)) return;
  event.preventDefault();
  move(focused, direction);
}

/** Arrow keys, and so a TV's remote, move the focus to the nearest control and scroll the page. */
export function useArrowKeys(): void {
  useEffect(() => {
    const listening = new AbortController();
    for (const capture of [true, false])
      window.addEventListener("keydown", onKey, { capture, signal: listening.signal });
    return () => listening.abort();
  }, []);
}
