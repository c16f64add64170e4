import {
  advanceClock,
  ANDROID,
  createServicesWithRecordings,
  installFakeClock,
  killProcess,
  launchRuntime,
} from './recordingHarness';

const COPY_DIRECTORY = 'Documents/2027-01-10 1605Z Circuits';

installFakeClock();

let app;
let external;
let recording;

beforeEach(async () => {
  app = await launchRuntime(createServicesWithRecordings(['Circuits'], ANDROID));
  external = app.services.externalDirectory;
  [recording] = app.getRecordings();
});

const getStatus = () => app.externalCopies.stateStore.getState().status;

function expectCopiesToMatchDocuments(directory = 'Documents') {
  const documentPaths = app.services.documentFiles.listFilePaths();
  const copyPaths = external.files.listFilePaths().filter((path) => path.startsWith(directory));
  expect(copyPaths).toEqual(documentPaths.map((path) => `${directory}/${path}`));
}

test('choosing a directory copies the existing recordings', async () => {
  await app.externalCopies.chooseDirectory();
  expectCopiesToMatchDocuments();
  expect(getStatus()).toBe('current');
});

test('a cancelled picker leaves the copies off', async () => {
  external.pickerResult = null;
  await app.externalCopies.chooseDirectory();
  expect(getStatus()).toBe('off');
});

describe('with a directory chosen', () => {
  beforeEach(() => app.externalCopies.chooseDirectory());

  test('a rename replaces the copy', async () => {
    app.library.renameRecording(recording.id, 'Solo');
    await advanceClock(0);
    expectCopiesToMatchDocuments();
  });

  test('a rename that keeps the directory name updates the copy in place', async () => {
    app.library.renameRecording(recording.id, 'Circuits?');
    await advanceClock(0);
    expectCopiesToMatchDocuments();
    expect(external.files.readText(`${COPY_DIRECTORY}/2027-01-10 160530Z.jsonl`)).toMatch(/\?/);
  });

  test('a delete removes the copy but not a file that the user added', async () => {
    external.files.setFile(`${COPY_DIRECTORY}/photo.jpg`, 'photo');
    app.deleteRecording(recording.id);
    await advanceClock(0);
    expect(external.files.listFilePaths()).toEqual([`${COPY_DIRECTORY}/photo.jpg`]);
  });

  test('a delete during a copy leaves no copy', async () => {
    const copyFile = external.copyFile.bind(external);
    jest.spyOn(external, 'copyFile').mockImplementationOnce(async (path, uri) => {
      await copyFile(path, uri);
      app.deleteRecording(recording.id);
    });
    app.library.renameRecording(recording.id, 'Solo');
    await advanceClock(0);
    expect(external.files.listFilePaths()).toEqual([]);
  });

  test('a relaunch copies nothing again', async () => {
    const copyFile = jest.spyOn(external, 'copyFile');
    await launchRuntime(killProcess(app.services));
    expect(copyFile).not.toHaveBeenCalled();
  });

  test('the copy outlives a recording that the app has lost', async () => {
    app.services.documentFiles.remove('2027-01-10 1605Z Circuits');
    await launchRuntime(killProcess(app.services));
    expect(external.files.listFilePaths()).toHaveLength(3);
  });

  test('changes made while the grant is revoked apply once it is granted again', async () => {
    external.isGrantRevoked = true;
    app.library.renameRecording(recording.id, 'Solo');
    await advanceClock(0);
    expect(getStatus()).toBe('revoked');

    external.isGrantRevoked = false;
    await app.externalCopies.chooseDirectory();
    expectCopiesToMatchDocuments();
  });

  test('a failed copy keeps the previous one, and a retry leaves no partial copy', async () => {
    jest.spyOn(external, 'copyFile').mockRejectedValueOnce(new Error('Simulated copy failure'));
    app.library.renameRecording(recording.id, 'Solo');
    await advanceClock(0);
    expect([getStatus(), external.files.exists(COPY_DIRECTORY)]).toEqual(['failed', true]);

    await app.externalCopies.synchronize();
    expectCopiesToMatchDocuments();
  });

  test('no copy takes the free storage below 100 MB', async () => {
    app.services.disk.freeBytes = 100e6 + recording.sizeBytes / 2;
    app.library.renameRecording(recording.id, 'Solo');
    await advanceClock(0);
    expect(getStatus()).toBe('failed');
  });

  test('another directory receives every recording', async () => {
    external.pickerResult = 'Flights';
    await app.externalCopies.chooseDirectory();
    expectCopiesToMatchDocuments('Flights');
  });
});
