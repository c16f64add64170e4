import {
  createServicesWithRecordings,
  installFakeClock,
  killProcess,
  launchAlignedRuntime,
  launchRuntime,
  waitUntilSettled,
} from './recordingHarness';

const DIRECTORY = '2027-01-10 1605Z Circuits';
const FILE_STEM = '2027-01-10 160530Z';
const DATA_PATH = `${DIRECTORY}/${FILE_STEM}.csv`;
const METADATA_PATH = `${DIRECTORY}/${FILE_STEM}.jsonl`;
const AUDIO_PATH = `${DIRECTORY}/${FILE_STEM} audio 1.aac`;

installFakeClock();

let app;
let files;
let recording;

beforeEach(async () => {
  app = await launchRuntime(createServicesWithRecordings(['Circuits']));
  files = app.services.documentFiles;
  [recording] = app.getRecordings();
});

async function refreshRecordings() {
  await waitUntilSettled(app.refresh());
  return app.getRecordings();
}

describe('changes made in the Files app', () => {
  test('a deleted directory leaves the list', async () => {
    files.remove(DIRECTORY);
    expect(await refreshRecordings()).toEqual([]);
  });

  test('a renamed directory is followed', async () => {
    files.move(DIRECTORY, 'My flight');
    expect(await refreshRecordings()).toMatchObject([
      { id: recording.id, name: 'Circuits', dataFilePath: `My flight/${FILE_STEM}.csv` },
    ]);
  });

  test('a duplicated directory is not listed twice', async () => {
    for (const path of files.listFilePaths())
      files.setFile(`Copy of ${path}`, files.readText(path));
    expect(await refreshRecordings()).toEqual([recording]);
  });

  test('deleted audio leaves a smaller recording without audio', async () => {
    files.remove(AUDIO_PATH);
    expect(await refreshRecordings()).toMatchObject([
      { audioFilePath: null, sizeBytes: recording.sizeBytes - 3 * 8000 },
    ]);
  });

  test('a deleted data file leaves the audio listed', async () => {
    files.remove(DATA_PATH);
    expect(await refreshRecordings()).toMatchObject([{ audioFilePath: AUDIO_PATH }]);
  });

  test.each([
    ['deleted', () => files.remove(METADATA_PATH)],
    ['overwritten', () => files.setFile(METADATA_PATH, 'my notes')],
  ])('%s metadata is restored from the index and the rows', async (_, damageMetadata) => {
    damageMetadata();
    await refreshRecordings();
    app.services.keyValueStorage.items.clear();
    const relaunchedApp = await launchRuntime(killProcess(app.services));
    expect(relaunchedApp.getRecordings()).toEqual([
      { ...recording, sizeBytes: expect.any(Number) },
    ]);
  });

  test('a data file without metadata or index entry is recovered', async () => {
    files.remove(METADATA_PATH);
    app.services.keyValueStorage.items.clear();
    expect((await launchRuntime(killProcess(app.services))).getRecordings()).toMatchObject([
      { name: 'Recovered flight', endedAt: '2027-01-10T16:05:33.000Z' },
    ]);
  });

  test('unknown files and directories are neither listed nor changed', async () => {
    files.setFile('notes.txt', 'fuel');
    files.setFile('Other logs/flight.csv', 't,lat');
    const pathsBefore = files.listFilePaths();
    expect(await refreshRecordings()).toEqual([recording]);
    expect(files.listFilePaths()).toEqual(pathsBefore);
  });

  test('an edited capture path moves no other file', async () => {
    files.setFile('Music/song.aac', 'song');
    const event = { type: 'audioStart', t: 0, fileName: 'a.aac', capturePath: 'Music/song.aac' };
    files.appendText(METADATA_PATH, `${JSON.stringify(event)}\n`);
    await refreshRecordings();
    expect(files.exists('Music/song.aac')).toBe(true);
  });
});

describe('rename', () => {
  test('the directory takes a safe form of the name, and the list the name itself', () => {
    app.library.renameRecording(recording.id, '../KPAO → KHAF: "dual"?');
    expect(app.getRecordings()).toMatchObject([
      {
        name: '../KPAO → KHAF: "dual"?',
        dataFilePath: `2027-01-10 1605Z KPAO → KHAF dual/${FILE_STEM}.csv`,
      },
    ]);
    expect(files.exists(app.getRecordings()[0].dataFilePath)).toBe(true);
  });

  test('a directory name in use gets a counter', () => {
    files.setFile('2027-01-10 1605Z Solo/notes.txt', 'fuel');
    app.library.renameRecording(recording.id, 'Solo');
    expect(app.getRecordings()[0].dataFilePath).toBe(`2027-01-10 1605Z Solo (2)/${FILE_STEM}.csv`);
  });

  test('a failed write throws and changes nothing', () => {
    files.shouldFailWrites = true;
    expect(() => app.library.renameRecording(recording.id, 'Solo')).toThrow();
    expect(app.getRecordings()).toEqual([recording]);
  });
});

describe('delete', () => {
  test('the directory goes with the files', () => {
    app.deleteRecording(recording.id);
    expect(files.exists(DIRECTORY)).toBe(false);
  });

  test('a file that the user added stays', () => {
    files.setFile(`${DIRECTORY}/photo.jpg`, 'photo');
    app.deleteRecording(recording.id);
    expect(files.listFilePaths()).toEqual([`${DIRECTORY}/photo.jpg`]);
  });

  test('a recording whose files are already gone can be deleted', () => {
    files.remove(DIRECTORY);
    app.deleteRecording(recording.id);
    expect(app.getRecordings()).toEqual([]);
  });
});

test('the recording in progress can be neither renamed nor deleted', async () => {
  const flyingApp = await launchAlignedRuntime();
  await flyingApp.toggleRecording(1);
  const [{ id }] = flyingApp.getRecordings();
  expect(() => flyingApp.library.renameRecording(id, 'Solo')).toThrow(/not that of a finished/);
  expect(() => flyingApp.deleteRecording(id)).toThrow(/not that of a finished/);
});

test('unreadable storage reports a failure and keeps the index', async () => {
  files.shouldFailReads = true;
  expect(await refreshRecordings()).toEqual([recording]);
  expect(app.library.stateStore.getState().status).toBe('failed');
});
