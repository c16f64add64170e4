export interface QuickTrimsSheetProps {
  onClose: () => void;
}

export function QuickTrimsSheet(_props: QuickTrimsSheetProps) {
  return null;
}
