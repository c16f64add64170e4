export interface WindSheetProps {
  onClose: () => void;
}

export function WindSheet(_props: WindSheetProps) {
  return null;
}
