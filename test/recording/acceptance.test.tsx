import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeSharingService } from '../../dev/fakes/FakeSharingService';
import {
  advanceTime,
  readStoredState,
  renderApp,
  renderPanel,
  waitForAlignment,
} from '../support/renderApp';
import { openRecordings, pressButtons } from '../support/userActions';
import { ANDROID, createServicesWithRecordings, PARKED } from './recordingHarness';

function findFile(files, extension) {
  return files.listFilePaths().find((path) => path.endsWith(extension));
}

function readIndex(services) {
  return readStoredState(services, 'recordings').recordings;
}

function countRows({ documentFiles }) {
  return documentFiles.readText(findFile(documentFiles, '.csv')).trim().split('\n').length - 1;
}

test('acceptance check 8: ten seconds give one complete recording of about 100 rows', async () => {
  const services = await renderPanel({ scenario: 'track360' });
  await pressButtons('Start recording');
  await advanceTime(10);
  expect(screen.getByText('0:10')).toBeOnTheScreen();
  await pressButtons('Stop recording');
  await openRecordings();

  expect(readIndex(services)).toMatchObject([{ state: 'complete', stopReason: 'user' }]);
  expect(screen.getAllByText('Stopped by you')).toHaveLength(1);
  expect(screen.getByText(/^Flight near \w+$/)).toBeOnTheScreen();
  expect(screen.getByText(/^\d\d:\d\d UTC · 10 s · \d+ kB$/)).toBeOnTheScreen();
  expect(countRows(services)).toBeGreaterThanOrEqual(100);
  expect(countRows(services)).toBeLessThanOrEqual(102);
});

test('acceptance check 9: 3.5 g for 0.3 s stops the recording with the G limit', async () => {
  const services = await renderPanel({ scenario: 'track360' });
  await pressButtons('Start recording');
  services.simulator.replaceManeuvers([
    { durationS: 1 },
    { durationS: 0.3, gustLoadG: 2.5 },
    { durationS: 9 },
  ]);
  await advanceTime(2);
  expect(readIndex(services)).toMatchObject([{ state: 'complete', stopReason: 'gLimit' }]);
  expect(screen.getByText(/G limit exceeded/)).toBeOnTheScreen();
  await openRecordings();

  expect(screen.getByText('G limit')).toBeOnTheScreen();
  expect(screen.getByText('3.5 g')).toBeOnTheScreen();
});

test('acceptance check 10: on iOS the documents directory holds the CSV and audio', async () => {
  const { documentFiles } = await renderPanel({ scenario: 'track360' });

  await pressButtons('Start recording');
  await advanceTime(2);
  await pressButtons('Stop recording');

  expect(documentFiles.listFilePaths()).toEqual([
    expect.stringMatching(/Z Flight near \w+\/.* audio 1\.aac$/),
    expect.stringMatching(/Z Flight near \w+\/.*\.csv$/),
    expect.stringMatching(/Z Flight near \w+\/.*\.jsonl$/),
  ]);
});

test('acceptance check 10: on Android the chosen directory receives the CSV and audio', async () => {
  const services = createServicesWithRecordings(['Circuits'], ANDROID);
  await renderPanel({ services });
  await openRecordings();
  await pressButtons('Choose folder', 'Panel', 'Start recording');
  await advanceTime(2);
  await pressButtons('Stop recording');

  const copyPaths = services.externalDirectory.files.listFilePaths();
  expect(copyPaths.filter((path) => path.includes('Z Flight'))).toEqual([
    expect.stringMatching(/^Documents\/.* audio 1\.aac$/),
    expect.stringMatching(/^Documents\/.*\.csv$/),
    expect.stringMatching(/^Documents\/.*\.jsonl$/),
  ]);
});

test('acceptance check 11: without the microphone the data records, with a notice', async () => {
  const services = await renderPanel({ scenario: 'microphoneDenied' });
  await pressButtons('Start recording');
  await advanceTime(2);

  expect(screen.getByText('Audio not recorded')).toBeOnTheScreen();
  expect(countRows(services)).toBeGreaterThanOrEqual(20);
  expect(findFile(services.documentFiles, '.aac')).toBeUndefined();
});

test('acceptance check 12: a confirmed delete empties the list and the directory', async () => {
  const services = createServicesWithRecordings(['Circuits']);
  await renderPanel({ services });
  await openRecordings();
  await pressButtons('Delete Circuits');
  expect(services.documentFiles.listFilePaths()).toHaveLength(3);
  await pressButtons('Delete');

  expect(screen.getByText('No recordings yet — tap the red circle on the panel')).toBeOnTheScreen();
  expect(services.documentFiles.listFilePaths()).toEqual([]);
});

test('acceptance check 12: on Android a confirmed delete also removes the copy', async () => {
  const services = createServicesWithRecordings(['Circuits'], ANDROID);
  await renderPanel({ services });
  await openRecordings();
  await pressButtons('Choose folder');
  expect(services.externalDirectory.files.listFilePaths()).toHaveLength(3);

  await pressButtons('Delete Circuits', 'Delete');

  expect(services.externalDirectory.files.listFilePaths()).toEqual([]);
});

test('the recording continues through a realignment', async () => {
  const services = await renderPanel({ scenario: 'parked' });
  await pressButtons('Start recording', 'Settings', 'Realign');

  await waitForAlignment();
  await pressButtons('Stop recording');

  expect(readIndex(services)).toMatchObject([{ state: 'complete', stopReason: 'user' }]);
  expect(countRows(services)).toBeGreaterThanOrEqual(110);
});

test('the recording continues under Recordings, where it is marked and protected', async () => {
  const services = await renderPanel({ scenario: 'track360' });
  await pressButtons('Start recording');
  await openRecordings();
  await advanceTime(2);

  expect(screen.getByText(/ · Recording$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Delete|Rename|Share)/ })).toBeNull();
  expect(countRows(services)).toBeGreaterThanOrEqual(20);
});

test('field case: list, share and delete work after the documents directory has moved', async () => {
  const { documentFiles, keyValueStorage } = createServicesWithRecordings(['Circuits']);
  await renderApp({ services: { ...createFakeServices(PARKED), documentFiles, keyValueStorage } });
  screen.unmount();
  documentFiles.rootUri = 'memory://new-container/documents';
  const sharing = new FakeSharingService([documentFiles]);
  await renderPanel({
    services: { ...createFakeServices(PARKED), documentFiles, keyValueStorage, sharing },
  });
  await openRecordings();

  await pressButtons('Share Circuits', /Flight data/);
  expect(sharing.sharedFiles).toMatchObject([{ text: expect.stringMatching(/^t,lat,lon/) }]);
  await pressButtons('Delete Circuits', 'Delete');
  expect(documentFiles.listFilePaths()).toEqual([]);
});
