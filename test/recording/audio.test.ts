import { advanceClock, CRUISING, installFakeClock, launchAlignedRuntime } from './recordingHarness';

installFakeClock();

/** Records 3 s, holds an interruption for 5 s, and records until 12 s. */
async function recordWithInterruption(setInterrupted) {
  const app = await launchAlignedRuntime();
  await app.toggleRecording(3);
  setInterrupted(app, true);
  await advanceClock(5);
  setInterrupted(app, false);
  await advanceClock(4);
  await app.toggleRecording();
  return app;
}

function getSegmentSeconds(app) {
  const { audioSegments } = app.readMetadata();
  return audioSegments.map(({ startMs, endMs }) =>
    [startMs, endMs].map((t) => Math.round(t / 1e3)),
  );
}

const setCallActive = (app, isActive) => app.services.audioRecorder.setCallActive(isActive);

test('the audio file lies beside the data file', async () => {
  const app = await launchAlignedRuntime();
  await app.toggleRecording(2);
  await app.toggleRecording();
  expect(app.services.documentFiles.listFilePaths()).toEqual([
    '2027-01-10 1742Z Flight/2027-01-10 174211Z audio 1.aac',
    '2027-01-10 1742Z Flight/2027-01-10 174211Z.csv',
    '2027-01-10 1742Z Flight/2027-01-10 174211Z.jsonl',
  ]);
});

test('a phone call does not interrupt the rows', async () => {
  const app = await recordWithInterruption(setCallActive);
  expect((await app.readRows()).length).toBeGreaterThanOrEqual(120);
});

test('after a phone call the audio resumes in a segment with its own offset', async () => {
  expect(getSegmentSeconds(await recordWithInterruption(setCallActive))).toEqual([
    [0, 3],
    [9, 12],
  ]);
});

test('after the background the audio resumes in a segment with its own offset', async () => {
  const app = await recordWithInterruption(({ services }, isBackground) => {
    services.system.setForeground(!isBackground);
  });
  expect(getSegmentSeconds(app)).toEqual([
    [0, 3],
    [8, 12],
  ]);
});

test('the audio setting applies during a recording', async () => {
  const app = await recordWithInterruption(({ settingsStore }, isOff) => {
    settingsStore.setState({ audioEnabled: !isOff });
  });
  expect(getSegmentSeconds(app)).toEqual([
    [0, 3],
    [8, 12],
  ]);
});

test('with audio switched off nothing is captured or reported', async () => {
  const app = await launchAlignedRuntime({ ...CRUISING, isMicrophoneDenied: true });
  app.settingsStore.setState({ audioEnabled: false });
  await app.toggleRecording(3);
  expect(app.getToastMessage()).toBeUndefined();
});

test('missing audio is announced once, not at every retry', async () => {
  const app = await launchAlignedRuntime({ ...CRUISING, isMicrophoneDenied: true });
  await app.toggleRecording(7);
  expect(app.services.haptics.playedEffects).toEqual(['impact', 'warning']);
});

test.each(['start', 'isRecording', 'stop'])(
  'a capture whose %s throws loses no row',
  async (name) => {
    const app = await launchAlignedRuntime();
    const { audioRecorder } = app.services;
    const prepareCapture = audioRecorder.prepareCapture.bind(audioRecorder);
    audioRecorder.prepareCapture = async () => ({
      ...(await prepareCapture()),
      [name]: () => {
        throw new Error('Simulated audio failure');
      },
    });
    await app.toggleRecording(3);
    await app.toggleRecording();
    expect(app.getRecordings()).toMatchObject([{ state: 'complete' }]);
    expect((await app.readRows()).length).toBeGreaterThanOrEqual(30);
  },
);

test('a stop while the microphone is being prepared leaves no audio file', async () => {
  const app = await launchAlignedRuntime();
  const { audioRecorder, documentFiles } = app.services;
  const capture = await audioRecorder.prepareCapture();
  audioRecorder.prepareCapture = () => new Promise((resolve) => setTimeout(resolve, 500, capture));
  await app.toggleRecording(0.2);
  await app.toggleRecording(1);
  expect(documentFiles.listFilePaths().filter((path) => path.endsWith('.aac'))).toEqual([]);
});
