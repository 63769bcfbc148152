/** Phones and TVs move the focus themselves. */
export function useArrowKeys(): void {}
