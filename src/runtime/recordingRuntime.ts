import type { FlightState } from '../estimation/flightState';
import { i18n } from '../i18n';
import { removeExportedFiles } from '../recording/export/exportRecording';
import type { RecordedSettings } from '../recording/format/metadataEvents';
import { ExternalCopies } from '../recording/library/ExternalCopies';
import { RecordingLibrary } from '../recording/library/RecordingLibrary';
import { Recorder } from '../recording/recorder/Recorder';
import { resolveTrims } from '../stores/calibrationStore';
import { createExternalCopyStore } from '../stores/externalCopyStore';
import { createRecordingIndexStore } from '../stores/recordingIndexStore';
import { combineSubscriptions, type Unsubscribe } from '../utils/EventChannel';
import { METERS_PER_NAUTICAL_MILE } from '../utils/units';
import type { createAirportRuntime } from './airportRuntime';
import { announceRecorderEvent } from './announceRecorderEvent';
import type { CoreRuntime } from './coreRuntime';

const NAMING_DISTANCE_M = 25 * METERS_PER_NAUTICAL_MILE;

type AirportRuntime = ReturnType<typeof createAirportRuntime>;

export function createRecordingRuntime(core: CoreRuntime, airports: AirportRuntime) {
  const { services, persistence } = core;
  // The index is rebuilt from the files, so a failed write loses nothing and needs no toast.
  const indexStore = createRecordingIndexStore({ ...persistence, onWriteError: () => {} });
  const library = new RecordingLibrary({
    files: services.documentFiles,
    indexStore,
    createUuid: () => services.createUuid(),
    recoveredName: i18n.t('recordings.recoveredName'),
  });
  const recorder = new Recorder(
    {
      services,
      flight: core.flightSession,
      getRecordedSettings: (state) => getRecordedSettings(core, state),
      isAudioEnabled: () => core.settingsStore.getState().audioEnabled,
      getDefaultName: () => getDefaultName(airports),
    },
    library,
  );
  const externalCopies =
    services.externalDirectory &&
    new ExternalCopies({
      services,
      externalDirectory: services.externalDirectory,
      indexStore,
      copyStore: createExternalCopyStore(persistence),
    });

  /** Brings the index and the external copies up to date with the files. */
  async function refresh(): Promise<void> {
    await Promise.all([library.refresh(), externalCopies?.synchronize()]);
  }

  return {
    indexStore,
    library,
    recorder,
    /** Null where the Files app shows the recordings themselves. */
    externalCopies,
    refresh,

    /** Deletes the recording and its external copy, or throws. */
    deleteRecording(recordingId: string): void {
      library.deleteRecording(recordingId);
      void externalCopies?.removeCopy(recordingId);
    },

    start(): Unsubscribe {
      removeExportedFiles(services.temporaryFiles);
      void refresh();
      return combineSubscriptions([
        recorder.subscribeToEvents((event) => announceRecorderEvent(core, event)),
        indexStore.subscribe(() => void externalCopies?.synchronize()),
        // Android can unmount the app and keep its process.
        () => recorder.stopRecording('appTerminated'),
      ]);
    },
  };
}

function getRecordedSettings(core: CoreRuntime, state: FlightState): RecordedSettings {
  const { units, qnhHpa, windFromDeg, windSpeed } = core.settingsStore.getState();
  const calibration = core.calibrationStore.getState();
  const { source, reference, magneticVariationDeg } = state.heading;
  return {
    units,
    headingRef: reference,
    headingSource: source,
    altSource: state.altitude.source,
    qnhHpa,
    windFromDeg,
    windSpeed,
    ...resolveTrims(calibration, state.attitude.mount),
    magHeadingOffsetDeg: calibration.magHeadingOffsetDeg,
    magVarDeg: magneticVariationDeg === null ? null : Math.round(magneticVariationDeg),
  };
}

function getDefaultName(airports: AirportRuntime): string {
  const { table, ownship } = airports.stateStore.getState();
  const searchLimits = { maximumCount: 1, maximumDistanceM: NAMING_DISTANCE_M };
  const airport = ownship && table?.findNearest(ownship.position, searchLimits)[0];
  return airport
    ? i18n.t('recordings.defaultNameNearAirport', { ident: airport.ident })
    : i18n.t('recordings.defaultName');
}
