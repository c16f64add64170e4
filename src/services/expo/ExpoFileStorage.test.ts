import { Directory, Paths } from 'expo-file-system';
import { ExpoFileStorage } from './ExpoFileStorage';

// jest-expo backs expo-file-system with the library's own in-memory native module.
let files;
let rootCount = 0;

beforeEach(() => {
  const root = new Directory(Paths.document, `root-${++rootCount}`);
  root.create();
  files = new ExpoFileStorage(root);
  files.createDirectory('A flight');
  files.appendText('A flight/data.csv', 'né,');
});

test('appends create the file and then extend it, in UTF-8', () => {
  files.appendText('A flight/data.csv', 'two');
  expect(files.readText('A flight/data.csv')).toBe('né,two');
  expect(files.getFileSize('A flight/data.csv')).toBe(7);
});

test('a ranged read stops at the end of the file', () => {
  expect([...files.readBytes('A flight/data.csv', 3, 100)]).toEqual([0x2c]);
});

test('a missing file has no size', () => {
  expect(files.getFileSize('A flight/other.csv')).toBeNull();
});

test('a missing directory has no entries', () => {
  expect(files.listDirectory('Other')).toEqual([]);
});

test('entries have decoded, composed names', () => {
  files.createDirectory('Zu\u0308rich #1');
  expect(files.listDirectory('')).toEqual([
    { name: 'A flight', isDirectory: true },
    { name: 'Z\u00fcrich #1', isDirectory: true },
  ]);
});

test('a file moves to its new path', () => {
  files.move('A flight/data.csv', 'moved.csv');
  expect([files.exists('A flight/data.csv'), files.readText('moved.csv')]).toEqual([false, 'né,']);
});

test('a directory moves to a directory, not to a file', () => {
  // Unlike both native modules, the in-memory one cannot move to a directory that does not exist.
  const moveSync = jest.spyOn(Directory.prototype, 'moveSync').mockImplementation(() => {});
  files.move('A flight', 'Solo');
  expect(moveSync).toHaveBeenCalledWith(expect.any(Directory));
  expect(moveSync.mock.calls[0][0].name).toBe('Solo');
});

test('a move onto an existing directory throws', () => {
  files.createDirectory('Solo');
  expect(() => files.move('A flight', 'Solo')).toThrow('destinationPath "Solo" exists');
});

test('a removal can be repeated', () => {
  files.remove('A flight');
  files.remove('A flight');
  expect(files.listDirectory('')).toEqual([]);
});
