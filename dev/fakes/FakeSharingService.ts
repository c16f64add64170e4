import type { ShareRequest, SharingService } from '../../src/services/recordingServices';
import type { FakeFileStorage } from './FakeFileStorage';

export interface SharedFile extends ShareRequest {
  /** The file's content when it was shared. */
  readonly text: string;
}

export class FakeSharingService implements SharingService {
  readonly sharedFiles: SharedFile[] = [];
  shouldFail = false;

  constructor(private readonly storages: readonly FakeFileStorage[]) {}

  async shareFile(request: ShareRequest): Promise<void> {
    const storage = this.storages.find(({ rootUri }) => request.uri.startsWith(`${rootUri}/`));
    if (this.shouldFail || storage === undefined) {
      throw new Error(`Simulated sharing failure for "${request.uri}"`);
    }
    const text = storage.readText(request.uri.slice(storage.rootUri.length + 1));
    this.sharedFiles.push({ ...request, text });
  }
}
