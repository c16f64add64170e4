export function AlignmentScreen() {
  return null;
}
