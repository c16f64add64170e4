export interface ExportSheetProps {
  recordingId: string;
  onClose: () => void;
}

export function ExportSheet(_props: ExportSheetProps) {
  return null;
}
