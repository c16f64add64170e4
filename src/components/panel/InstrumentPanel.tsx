import { useMemo } from 'react';
import { View } from 'react-native';
import { useFlightStateReducer } from '../../hooks/useFlightStateReducer';
import { useLiveReadings } from '../../hooks/useLiveReadings';
import { useFlightState } from '../../hooks/useRuntime';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import {
  computeInstrumentLayout,
  isCompactFrame,
  type InstrumentFrame,
} from '../instruments/instrumentLayout';
import { AircraftButton } from './AircraftButton';
import { Annunciators, FLAG_ROW_HEIGHT } from './Annunciators';
import { detectUntrimmedAlignment, detectUpset } from './attitudeCues';
import { AttitudeDescription } from './AttitudeDescription';
import { LiveInstruments } from './LiveInstruments';
import { LoadMeterButton } from './LoadMeterButton';
import { PanelFooter } from './PanelFooter';
import { PanelHeader } from './PanelHeader';
import { PitchZeroHint } from './PitchZeroHint';
import { TapeButtons } from './TapeButtons';

const HEADER_HEIGHT = TOUCH_TARGET_SIZE + 5;

export type PanelSheetName = 'wind' | 'altimeter' | 'trims' | 'airport';

export interface InstrumentPanelProps {
  frame: Required<Omit<InstrumentFrame, 'headerHeight'>>;
  isSheetOpen: boolean;
  onOpenSheet: (sheetName: PanelSheetName) => void;
}

/** The live instruments with their flags, cues and controls. */
export function InstrumentPanel({ frame, isSheetOpen, onOpenSheet }: InstrumentPanelProps) {
  const readings = useLiveReadings();
  const layout = useMemo(() => {
    const headerHeight = HEADER_HEIGHT + (isCompactFrame(frame) ? FLAG_ROW_HEIGHT : 0);
    return computeInstrumentLayout({ ...frame, headerHeight });
  }, [frame]);

  const isUpset = useFlightStateReducer(detectUpset, false);
  const isAlignmentUntrimmed = useFlightStateReducer(detectUntrimmedAlignment, true);
  const { isOnGround, isPitchZeroSuspect } = useFlightState(({ attitude }) => ({
    isOnGround: !attitude.isInFlight && attitude.pitchDeg !== null,
    isPitchZeroSuspect: attitude.isPitchZeroSuspect,
  }));
  const hasPitchZeroHint = isAlignmentUntrimmed && isOnGround;
  // Pitch that comes from the mount is no upset, and must not command a recovery.
  const isPitchTrusted = !hasPitchZeroHint && !isPitchZeroSuspect;
  const isDecluttered = isUpset && isPitchTrusted;

  return (
    <View testID="instrument-panel">
      <LiveInstruments readings={readings} layout={layout} areChevronsEnabled={isPitchTrusted} />
      <AttitudeDescription layout={layout} />
      <Annunciators layout={layout} isDecluttered={isDecluttered} />
      <PanelHeader layout={layout} isDecluttered={isDecluttered} />
      <LoadMeterButton readings={readings} layout={layout} />
      <TapeButtons
        layout={layout}
        onEditWind={() => onOpenSheet('wind')}
        onEditAltimeterSetting={() => onOpenSheet('altimeter')}
      />
      <AircraftButton
        layout={layout}
        isEnabled={!isSheetOpen}
        onLongPress={() => onOpenSheet('trims')}
      />
      {hasPitchZeroHint && <PitchZeroHint layout={layout} />}
      {!isDecluttered && (
        <PanelFooter
          layout={layout}
          hasAirportChip={!isSheetOpen}
          onSelectAirport={() => onOpenSheet('airport')}
        />
      )}
    </View>
  );
}
