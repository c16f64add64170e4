export interface AltimeterSettingSheetProps {
  onClose: () => void;
}

export function AltimeterSettingSheet(_props: AltimeterSettingSheetProps) {
  return null;
}
