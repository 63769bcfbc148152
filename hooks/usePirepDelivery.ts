export function usePirepDelivery(): void {}
