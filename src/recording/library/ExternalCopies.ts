import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ExternalDirectoryService, RecordingServices } from '../../services/recordingServices';
import { parseStartTime } from '../format/fileNames';
import { getRecordingDirectory, listRecordingFiles } from '../format/recordingDirectory';
import { isStorageLow } from '../freeStorage';
import type { Recording, RecordingIndex } from '../recording';

export interface ExternalCopy {
  readonly uri: string;
  /** The recording's directory and size when it was copied. */
  readonly sourcePath: string;
  readonly sizeBytes: number;
}

export interface ExternalCopyIndex {
  readonly directoryUri: string | null;
  readonly isOfferDeclined: boolean;
  readonly copiesById: Readonly<Record<string, ExternalCopy>>;
  /** Directories that wait to be removed: deleted, replaced and incomplete copies. */
  readonly obsoleteUris: readonly string[];
}

export type CopyStatus = 'loading' | 'off' | 'copying' | 'current' | 'revoked' | 'failed';

export interface ExternalCopiesDependencies {
  readonly services: Pick<RecordingServices, 'documentFiles' | 'getFreeStorageBytes'>;
  readonly externalDirectory: ExternalDirectoryService;
  readonly indexStore: StoreApi<RecordingIndex>;
  readonly copyStore: StoreApi<ExternalCopyIndex> & { load(): Promise<void> };
}

/** Keeps a copy of every finished recording in the directory that the user picked (Android). */
export class ExternalCopies {
  readonly stateStore = createStore<{ status: CopyStatus }>()(() => ({ status: 'loading' }));
  readonly copyStore: ExternalCopiesDependencies['copyStore'];
  /** The operations in progress, in order. */
  private operations: Promise<void> | null = null;

  constructor(private readonly dependencies: ExternalCopiesDependencies) {
    this.copyStore = dependencies.copyStore;
  }

  /** Copies whatever is new or renamed. It never prompts, and `stateStore` reports a failure. */
  synchronize(): Promise<void> {
    return this.enqueueChange(() => {});
  }

  /** Shows the system's picker. Copies in a previous directory stay there as the user's files. */
  async chooseDirectory(): Promise<void> {
    const directoryUri = await this.dependencies.externalDirectory.pickDirectory();
    if (directoryUri === null) return;
    await this.enqueueChange(() => {
      if (directoryUri === this.copyStore.getState().directoryUri) return;
      this.copyStore.setState({ directoryUri, copiesById: {}, obsoleteUris: [] });
    });
  }

  declineOffer(): void {
    this.copyStore.setState({ isOfferDeclined: true });
  }

  /** Only this removes a copy: a recording that is merely missing from the index keeps its copy. */
  removeCopy(recordingId: string): Promise<void> {
    return this.enqueueChange(() => this.replaceCopy(recordingId, null));
  }

  private enqueueChange(applyChange: () => void): Promise<void> {
    this.operations = (this.operations ?? this.copyStore.load()).then(async () => {
      applyChange();
      this.stateStore.setState({
        status: await this.updateCopies().catch(() => 'failed' as const),
      });
    });
    return this.operations;
  }

  private async updateCopies(): Promise<CopyStatus> {
    const { externalDirectory, indexStore, services } = this.dependencies;
    const { directoryUri } = this.copyStore.getState();
    if (directoryUri === null) return 'off';
    if (!externalDirectory.isAccessible(directoryUri)) return 'revoked';

    this.removeObsoleteCopies();
    for (const recording of indexStore.getState().recordings) {
      if (recording.state === 'recording' || this.isCopyCurrent(recording)) continue;
      if (isStorageLow(services, recording.sizeBytes)) return 'failed';
      this.stateStore.setState({ status: 'copying' });
      await this.copyRecording(recording, directoryUri);
      this.removeObsoleteCopies();
    }
    return 'current';
  }

  private isCopyCurrent(recording: Recording): boolean {
    const copy: ExternalCopy | undefined = this.copyStore.getState().copiesById[recording.id];
    return (
      copy?.sourcePath === getRecordingDirectory(recording) &&
      copy.sizeBytes === recording.sizeBytes
    );
  }

  /** Android cannot rename a copy, so a renamed recording is copied again. */
  private async copyRecording(recording: Recording, parentUri: string): Promise<void> {
    const { externalDirectory, services } = this.dependencies;
    const filePaths = listRecordingFiles(services.documentFiles, recording);
    // The recording was renamed or deleted during an earlier copy. A queued change follows.
    if (filePaths.length === 0) return;

    const sourcePath = getRecordingDirectory(recording);
    const uri = this.prepareCopyDirectory(recording.id, sourcePath, parentUri);
    for (const filePath of filePaths) await externalDirectory.copyFile(filePath, uri);
    this.replaceCopy(recording.id, { uri, sourcePath, sizeBytes: recording.sizeBytes });
  }

  private prepareCopyDirectory(recordingId: string, sourcePath: string, parentUri: string): string {
    const { externalDirectory } = this.dependencies;
    const { copiesById, obsoleteUris } = this.copyStore.getState();
    const copy: ExternalCopy | undefined = copiesById[recordingId];
    if (copy?.sourcePath === sourcePath && externalDirectory.isAccessible(copy.uri))
      return copy.uri;

    const uri = externalDirectory.createDirectory(parentUri, sourcePath);
    // Obsolete until it is complete, so an interrupted copy is removed and made again.
    this.copyStore.setState({ obsoleteUris: [...obsoleteUris, uri] });
    return uri;
  }

  private replaceCopy(recordingId: string, copy: ExternalCopy | null): void {
    const { copiesById, obsoleteUris } = this.copyStore.getState();
    const { [recordingId]: previousCopy, ...otherCopies } = copiesById;
    const uris = previousCopy === undefined ? obsoleteUris : [...obsoleteUris, previousCopy.uri];
    this.copyStore.setState({
      copiesById: copy === null ? otherCopies : { ...otherCopies, [recordingId]: copy },
      obsoleteUris: uris.filter((uri) => uri !== copy?.uri),
    });
  }

  private removeObsoleteCopies(): void {
    const { obsoleteUris } = this.copyStore.getState();
    if (obsoleteUris.length === 0) return;
    for (const uri of obsoleteUris) {
      this.dependencies.externalDirectory.removeFiles(uri, (name) => parseStartTime(name) !== null);
    }
    this.copyStore.setState({ obsoleteUris: [] });
  }
}
