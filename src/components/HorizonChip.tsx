export function HorizonChip() {
  return null;
}
