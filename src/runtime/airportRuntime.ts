import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import { getAirportPosition, type Airport } from '../airports/airport';
import type { AirportTable } from '../airports/AirportTable';
import { getHeadingTrueDeg, type Ownship } from '../airports/guidance';
import { loadAirportTable } from '../airports/loadAirportTable';
import { restoreAirport } from '../airports/restoreAirport';
import { findVariationDeg } from '../airports/variation';
import type { FlightState } from '../estimation/flightState';
import { TrackLine } from '../map/TrackLine';
import { createMapStore } from '../stores/mapStore';
import type { Unsubscribe } from '../utils/EventChannel';
import type { CoreRuntime } from './coreRuntime';

/** Passes every fix of a 1 Hz receiver, and limits the renders that the compass would cause. */
const MINIMUM_OWNSHIP_INTERVAL_S = 0.7;

export interface AirportState {
  /** Null until it has loaded, a fraction of a second after the first screen. */
  readonly table: AirportTable | null;
  readonly selectedAirport: Airport | null;
  /** Replaced about once a second. Null without a current fix. */
  readonly ownship: Ownship | null;
}

export function createAirportRuntime({ flightSession, settingsStore, persistence }: CoreRuntime) {
  const mapStore = createMapStore(persistence);
  const stateStore = createStore<AirportState>()(() => ({
    table: null,
    selectedAirport: null,
    ownship: null,
  }));
  const trackLine = new TrackLine();
  let ownshipTimestampS = -Infinity;

  async function loadAirports(): Promise<void> {
    const [table] = await Promise.all([loadAirportTable(), mapStore.load()]);
    const code = settingsStore.getState().lastAirportCode;
    const { lastAirportPosition } = mapStore.getState();
    const selectedAirport = code === null ? null : restoreAirport(table, code, lastAirportPosition);
    stateStore.setState({ table, selectedAirport });
  }

  function updateOwnship(flightState: FlightState): void {
    const { position } = flightState.gps;
    const { table, ownship } = stateStore.getState();
    if (position === null) {
      if (ownship !== null) stateStore.setState({ ownship: null });
      return;
    }
    if (Math.abs(flightState.timestampS - ownshipTimestampS) < MINIMUM_OWNSHIP_INTERVAL_S) return;
    const headingTrueDeg = getHeadingTrueDeg(flightState);
    if (ownship?.headingTrueDeg === headingTrueDeg && shallow(position, ownship.position)) return;

    ownshipTimestampS = flightState.timestampS;
    const magneticVariationDeg = findVariationDeg(position, table);
    flightSession.setMagneticVariation(magneticVariationDeg);
    trackLine.addPosition(position);
    stateStore.setState({ ownship: { position, headingTrueDeg, magneticVariationDeg } });
  }

  return {
    stateStore,
    mapStore,
    trackLine,

    selectAirport(airport: Airport | null): void {
      stateStore.setState({ selectedAirport: airport });
      mapStore.setState({ lastAirportPosition: airport && getAirportPosition(airport) });
      settingsStore.setState({ lastAirportCode: airport && airport.ident });
    },

    start(): Unsubscribe {
      void loadAirports();
      return flightSession.stateStore.subscribe(updateOwnship);
    },
  };
}
