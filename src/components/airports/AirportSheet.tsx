export interface AirportSheetProps {
  onClose: () => void;
}

export function AirportSheet(_props: AirportSheetProps) {
  return null;
}
