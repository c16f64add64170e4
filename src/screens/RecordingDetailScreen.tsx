export function RecordingDetailScreen() {
  return null;
}
