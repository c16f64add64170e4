import {
  advanceClock,
  CRUISING,
  installFakeClock,
  launchAlignedRuntime,
  PARKED,
} from './recordingHarness';

installFakeClock();

/** Returns a function that answers the location prompt, which stays open until then. */
function holdLocationPrompt({ location }) {
  let answerPrompt;
  const answer = new Promise((resolve) => (answerPrompt = resolve));
  jest.spyOn(location, 'requestAccess').mockReturnValue(answer);
  return async (access) => {
    answerPrompt(access);
    await advanceClock(0);
  };
}

test.each([
  [{ locationAccess: 'denied' }, /needs location permission/],
  [{ locationAccess: 'servicesOff' }, /Switch it on/],
  [{ freeStorageBytes: 99e6 }, /less than 100 MB/],
])('with %j the start is refused with the cause', async (deviceState, expectedMessage) => {
  const app = await launchAlignedRuntime({ ...PARKED, ...deviceState });
  await app.toggleRecording(1);
  expect(app.getToastMessage()).toMatch(expectedMessage);
  expect(app.getRecorderState().status).toBe('idle');
  expect(app.services.documentFiles.listFilePaths()).toEqual([]);
});

test('a start that cannot create its files is refused', async () => {
  const app = await launchAlignedRuntime();
  app.services.documentFiles.shouldFailWrites = true;
  await app.toggleRecording(1);
  expect(app.getToastMessage()).toMatch(/could not start/);
  expect(app.getRecordings()).toEqual([]);
});

test('the location refusal offers the system settings', async () => {
  const app = await launchAlignedRuntime({ ...PARKED, locationAccess: 'denied' });
  await app.toggleRecording();
  app.toastStore.getState().toast.action.onPress();
  expect(app.services.system.openAppSettingsCount).toBe(1);
});

test('approximate location access records', async () => {
  const app = await launchAlignedRuntime({ ...PARKED, locationAccess: 'approximate' });
  await app.toggleRecording(1);
  expect(app.getRecorderState().status).toBe('recording');
});

test('on the ground the start asks for both undetermined permissions', async () => {
  const app = await launchAlignedRuntime({ ...PARKED, locationAccess: 'undetermined' });
  app.services.audioRecorder.permission = 'undetermined';
  await app.toggleRecording(1);
  expect(app.getRecorderState()).toMatchObject({ status: 'recording', isAudioMissing: false });
});

test('in flight the start shows no microphone prompt', async () => {
  const app = await launchAlignedRuntime(CRUISING);
  app.services.audioRecorder.permission = 'undetermined';
  await app.toggleRecording(1);
  expect(app.services.audioRecorder.requestCount).toBe(0);
  expect(app.getRecorderState()).toMatchObject({ status: 'recording', isAudioMissing: true });
});

test('in flight the start shows no location prompt', async () => {
  const app = await launchAlignedRuntime(CRUISING);
  app.services.location.access = 'undetermined';
  await app.toggleRecording();
  expect(app.services.location.requestCount).toBe(0);
});

test('a stop during the permission prompt cancels the start', async () => {
  const app = await launchAlignedRuntime({ ...PARKED, locationAccess: 'undetermined' });
  const answerPrompt = holdLocationPrompt(app.services);
  await app.toggleRecording(1);
  await app.toggleRecording(1);
  await answerPrompt('granted');
  expect(app.getRecorderState().status).toBe('idle');
  expect(app.services.documentFiles.listFilePaths()).toEqual([]);
});

test('start, stop and start during one prompt make one recording', async () => {
  const app = await launchAlignedRuntime({ ...PARKED, locationAccess: 'undetermined' });
  const answerPrompt = holdLocationPrompt(app.services);
  for (let tapIndex = 0; tapIndex < 3; tapIndex++) await app.toggleRecording(0.2);
  await answerPrompt('granted');
  expect(app.services.location.requestAccess).toHaveBeenCalledTimes(1);
  expect(app.getRecordings()).toMatchObject([{ state: 'recording' }]);
});

test.each([0, 0.001, 0.15])('ten taps %d s apart leave five complete recordings', async (gapS) => {
  const app = await launchAlignedRuntime();
  for (let tapIndex = 0; tapIndex < 10; tapIndex++) await app.toggleRecording(gapS);
  await advanceClock(1);

  expect(app.getRecordings().map(({ state }) => state)).toEqual(Array(5).fill('complete'));
  expect(app.services.audioRecorder.isMicrophoneInUse).toBe(false);
  expect(app.services.documentFiles.listDirectory('ExpoAudio')).toEqual([]);
});
