/** A phone has all its code at hand, and nothing to put off. */
export async function afterLaunch(): Promise<void> {}

export async function whenIdle(): Promise<void> {}

export async function afterNextFrame(): Promise<void> {}
