/** A browser has no widgets and no watch. */
export function useGlanceUpdates(): void {}
