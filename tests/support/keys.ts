const MOST_PRESSES = 80;

const isFocused = (target) => target.evaluate((element) => element === document.activeElement);

/** The arrow that a person looking at the screen would press. */
function arrowToward(target) {
  return target.evaluate((element) => {
    const [from, to] = [document.activeElement, element].map((each) => each.getBoundingClientRect());
    if (from.height === 0 || document.activeElement === document.body) return "ArrowDown";
    const sameRow = Math.min(from.bottom, to.bottom) - Math.max(from.top, to.top) > 2;
    const area = (each) => each.closest("[data-scroll-area]");
    if (area(element) !== area(document.activeElement)) {
      const isLater =
        document.activeElement.compareDocumentPosition(element) & Node.DOCUMENT_POSITION_FOLLOWING;
      return isLater ? "ArrowDown" : "ArrowUp";
    }
    if (sameRow) return to.left > from.left ? "ArrowRight" : "ArrowLeft";
    return to.top > from.top ? "ArrowDown" : "ArrowUp";
  });
}

/** Moves the focus to `target` with nothing but Tab, or nothing but the arrow keys. */
export async function reach(target, keys) {
  await target.waitFor();
  for (let presses = 0; presses < MOST_PRESSES; presses++) {
    if (await isFocused(target)) return;
    await target.page().keyboard.press(keys === "Tab" ? "Tab" : await arrowToward(target));
  }
  throw new Error(`${keys} cannot reach ${target}`);
}

export async function choose(target, keys, key = "Enter") {
  await reach(target, keys);
  await target.page().keyboard.press(key);
}
