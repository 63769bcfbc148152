export function moveItem<T>(list: readonly T[], fromIndex: number, toIndex: number): T[] {
  const moved = [...list];
  moved.splice(toIndex, 0, ...moved.splice(fromIndex, 1));
  return moved;
}
