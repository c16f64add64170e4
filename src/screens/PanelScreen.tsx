export function PanelScreen() {
  return null;
}
