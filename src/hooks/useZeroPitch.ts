export function useZeroPitch(): () => void {
  return () => {};
}
