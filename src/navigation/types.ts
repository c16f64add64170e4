export type RootStackParamList = {
  Disclaimer: undefined;
  Alignment: undefined;
  Panel: undefined;
  Settings: undefined;
  About: undefined;
  Recordings: undefined;
  RecordingDetail: { recordingId: string };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
