import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type KeyboardEvent,
  type PointerEvent,
  type ReactElement,
} from "react";
import { panned, shiftBetween, zoomed, type Camera } from "./camera";
import { TAP_TRAVEL_PT, ZOOM_STEP, type GestureSurfaceProps } from "./surface";

const WHEEL_REST_MS = 120;
const WHEEL_PT_PER_DOUBLING = 240;
const WHEEL_LINE_PT = 32;
const KEY_STEP_PT = 80;
const FILL = { position: "absolute", inset: 0 } as const;

const KEY_MOVES: Record<string, (camera: Camera) => Camera> = {
  ArrowLeft: (camera) => panned(camera, KEY_STEP_PT, 0),
  ArrowRight: (camera) => panned(camera, -KEY_STEP_PT, 0),
  ArrowUp: (camera) => panned(camera, 0, KEY_STEP_PT),
  ArrowDown: (camera) => panned(camera, 0, -KEY_STEP_PT),
  "+": (camera) => zoomed(camera, ZOOM_STEP, 0, 0),
  "=": (camera) => zoomed(camera, ZOOM_STEP, 0, 0),
  "-": (camera) => zoomed(camera, 1 / ZOOM_STEP, 0, 0),
};

type Spot = [rightPt: number, downPt: number];

export function GestureSurface({
  view,
  drawn,
  interactive,
  onRest,
  onTap,
  children,
}: GestureSurfaceProps): ReactElement {
  const surface = useRef<HTMLDivElement>(null);
  const picture = useRef<HTMLDivElement>(null);
  const live = useRef<Camera>(view);
  const pointers = useRef(new Map<number, Spot>());
  const travelPt = useRef(0);
  const wheelTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function show(camera: Camera): void {
    live.current = camera;
    const [{ translateX }, { translateY }, { scale }] = shiftBetween(drawn, camera);
    picture.current!.style.transform = `translate(${translateX}px, ${translateY}px) scale(${scale})`;
  }

  function spotOf({ clientX, clientY }: { clientX: number; clientY: number }): Spot {
    const { left, top, width, height } = surface.current!.getBoundingClientRect();
    return [clientX - left - width / 2, clientY - top - height / 2];
  }

  const followView = useEffectEvent(() => show(pointers.current.size > 0 ? live.current : view));
  useLayoutEffect(() => followView(), [view]);
  const realign = useEffectEvent(() => show(live.current));
  useLayoutEffect(() => realign(), [drawn]);

  const zoomByWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    const scrolledPt = event.deltaY * (event.deltaMode === 0 ? 1 : WHEEL_LINE_PT);
    show(zoomed(live.current, 2 ** (-scrolledPt / WHEEL_PT_PER_DOUBLING), ...spotOf(event)));
    clearTimeout(wheelTimer.current);
    wheelTimer.current = setTimeout(() => onRest(live.current), WHEEL_REST_MS);
  });

  // React's own wheel listener is passive, and could not keep the page from scrolling.
  useEffect(() => {
    if (!interactive) return;
    const element = surface.current!;
    const listener = (event: WheelEvent): void => zoomByWheel(event);
    element.addEventListener("wheel", listener, { passive: false });
    return () => element.removeEventListener("wheel", listener);
  }, [interactive]);

  function press(event: PointerEvent): void {
    if (event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    travelPt.current = pointers.current.size === 0 ? 0 : Infinity;
    pointers.current.set(event.pointerId, spotOf(event));
  }

  function drag(event: PointerEvent): void {
    const from = pointers.current.get(event.pointerId);
    if (!from) return;
    const to = spotOf(event);
    const other = [...pointers.current].find(([id]) => id !== event.pointerId)?.[1];
    pointers.current.set(event.pointerId, to);
    travelPt.current += Math.hypot(to[0] - from[0], to[1] - from[1]);
    if (!interactive) return;
    const share = other ? 0.5 : 1;
    const moved = panned(live.current, (to[0] - from[0]) * share, (to[1] - from[1]) * share);
    if (!other) return show(moved);
    const spread = ([x, y]: Spot): number => Math.hypot(x - other[0], y - other[1]) || 1;
    show(zoomed(moved, spread(to) / spread(from), (to[0] + other[0]) / 2, (to[1] + other[1]) / 2));
  }

  function release(event: PointerEvent): void {
    if (!pointers.current.delete(event.pointerId) || pointers.current.size > 0) return;
    if (event.type === "pointerup" && travelPt.current <= TAP_TRAVEL_PT) {
      show(view);
      onTap(...spotOf(event));
    } else if (interactive) onRest(live.current);
  }

  function moveByKey(event: KeyboardEvent): void {
    const move = KEY_MOVES[event.key];
    if (!move || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    event.stopPropagation();
    show(move(live.current));
    onRest(live.current);
  }

  const controls = {
    role: "application",
    "aria-label": "Map. Arrow keys pan; plus and minus zoom.",
    tabIndex: 0,
    onKeyDown: moveByKey,
  };

  return (
    <div
      ref={surface}
      {...(interactive && controls)}
      onPointerDown={press}
      onPointerMove={drag}
      onPointerUp={release}
      onPointerCancel={release}
      style={{
        ...FILL,
        outlineOffset: -2,
        userSelect: "none",
        ...(interactive && { touchAction: "none", cursor: "grab" }),
      }}
    >
      <div
        ref={picture}
        aria-hidden
        style={{ ...FILL, pointerEvents: "none", willChange: interactive ? "transform" : undefined }}
      >
        {children}
      </div>
    </div>
  );
}
