import { FakeFileStorage } from '../../../dev/fakes/FakeFileStorage';
import { writeSyntheticRecording } from '../../../dev/fakes/writeSyntheticRecording';
import { listAudioFiles } from './listAudioFiles';

test('without the metadata file the audio is listed in the order of its segments', () => {
  const files = new FakeFileStorage('memory://documents');
  const audioSpansMs = Array.from({ length: 11 }, (_, index) => [index * 1000, index * 1000 + 500]);
  const recording = writeSyntheticRecording(files, { durationS: 11, audioSpansMs });
  const expectedPaths = listAudioFiles(files, recording).map(({ filePath }) => filePath);

  files.remove(recording.dataFilePath.replace('.csv', '.jsonl'));

  expect(expectedPaths).toHaveLength(11);
  expect(listAudioFiles(files, recording)).toEqual(
    expectedPaths.map((filePath) => ({ filePath, mimeType: 'audio/aac', startMs: null })),
  );
});
