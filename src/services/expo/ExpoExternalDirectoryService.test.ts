import { Directory, File, Paths } from 'expo-file-system';
import { ExpoExternalDirectoryService } from './ExpoExternalDirectoryService';
import { ExpoFileStorage } from './ExpoFileStorage';

// The library's in-memory native module has no content URIs, so file URIs stand in for them.
const documentFiles = new ExpoFileStorage(Paths.document);
const service = new ExpoExternalDirectoryService(documentFiles);
const isDataFile = (fileName) => fileName.endsWith('.csv');

let copyUri;
let copyCount = 0;

beforeAll(() => documentFiles.appendText('data.csv', 'rows'));
beforeEach(async () => {
  copyUri = service.createDirectory(Paths.cache.uri, `copy-${++copyCount}`);
  await service.copyFile('data.csv', copyUri);
});

test('a second copy replaces the first', async () => {
  await service.copyFile('data.csv', copyUri);
  expect(new File(copyUri, 'data.csv').textSync()).toBe('rows');
});

test('a directory that holds only copies is removed', () => {
  service.removeFiles(copyUri, isDataFile);
  expect(service.isAccessible(copyUri)).toBe(false);
});

test('another file keeps its directory', () => {
  new File(copyUri, 'photo.jpg').create();
  service.removeFiles(copyUri, isDataFile);
  expect(new Directory(copyUri).list().map(({ name }) => name)).toEqual(['photo.jpg']);
});

test('a cancelled picker gives null', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });
  expect(await service.pickDirectory()).toBeNull();
});

test('a failed picker rejects', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('No activity'));
  await expect(service.pickDirectory()).rejects.toThrow('No activity');
});
