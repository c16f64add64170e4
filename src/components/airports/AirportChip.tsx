export interface AirportChipProps {
  onPress: () => void;
}

export function AirportChip(_props: AirportChipProps) {
  return null;
}
