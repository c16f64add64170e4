import { FakeFileStorage } from '../../dev/fakes/FakeFileStorage';
import { writeSyntheticRecording } from '../../dev/fakes/writeSyntheticRecording';
import { loadDebrief } from '../../src/recording/debrief/loadDebrief';

/** Writes the recording that `definition` describes and opens it. It needs real timers. */
export function loadSyntheticDebrief(definition, options = undefined) {
  const files = new FakeFileStorage('memory://documents');
  return loadDebrief(files, writeSyntheticRecording(files, definition), options);
}
