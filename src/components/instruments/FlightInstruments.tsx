import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  AltitudeSource,
  HeadingReference,
  HeadingSource,
  SpeedState,
} from '../../estimation/flightState';
import { useUnitSet } from '../../hooks/useRuntime';
import { usePalette } from '../../theme/PaletteContext';
import type { AttitudeFailureText } from './AttitudeFailure';
import { AttitudeIndicator } from './AttitudeIndicator';
import { HeadingTape } from './HeadingTape';
import type { InstrumentLayout } from './instrumentLayout';
import type { ReadingsSource } from './readings';
import { RollIndicator } from './RollIndicator';
import { SlipIndicator } from './SlipIndicator';
import { ALTITUDE_SCALES, SPEED_SCALES } from './tapeScales';
import { VerticalSpeedIndicator } from './VerticalSpeedIndicator';
import { VerticalTape, type TapeFooter } from './VerticalTape';

export interface FlightInstrumentsProps {
  readings: ReadingsSource;
  /** From `computeInstrumentLayout`. */
  layout: InstrumentLayout;
  speedKind: SpeedState['kind'];
  altitudeSource: AltitudeSource;
  /** Omit the source or the reference when it is unknown. */
  headingSource?: HeadingSource;
  headingReference?: HeadingReference;
  failureText: AttitudeFailureText;
  speedFooter?: TapeFooter;
  altitudeFooter?: TapeFooter;
  areChevronsEnabled?: boolean;
}

/** Every flight instrument, in the pilot's units, for live and recorded readings alike. */
export function FlightInstruments({
  readings,
  layout,
  speedKind,
  altitudeSource,
  headingSource,
  headingReference,
  failureText,
  speedFooter,
  altitudeFooter,
  areChevronsEnabled = true,
}: FlightInstrumentsProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { speed: speedUnit, altitude: altitudeUnit } = useUnitSet();
  const speedSymbol = t(`common.units.${speedUnit.id}`);
  const altitudeSymbol = t(`common.units.${altitudeUnit.id}`);
  const { width, height, scale } = layout;
  const headingTags = [
    headingSource && t(`panel.tags.heading.${headingSource}`),
    headingReference && t(`panel.tags.reference.${headingReference}`),
  ].filter((tag) => tag !== undefined);

  return (
    <View style={[styles.frame, { width, height, backgroundColor: palette.background }]}>
      <AttitudeIndicator
        readings={readings}
        layout={layout}
        failureText={failureText}
        areChevronsEnabled={areChevronsEnabled}
      />
      <SlipIndicator readings={readings} rect={layout.slipIndicator} scale={scale} />
      {/* After the slip ball, which would hide the pointer in inverted flight. */}
      <RollIndicator readings={readings} layout={layout} />
      <VerticalTape
        quantity="speed"
        readings={readings}
        siPerUnit={speedUnit.siPerUnit}
        tapeScale={SPEED_SCALES[speedUnit.id]}
        sourceTag={t(`panel.tags.speed.${speedKind}`)}
        unitSymbol={speedSymbol}
        label={t(`panel.labels.speed.${speedKind}`, { unit: speedSymbol })}
        footer={speedFooter}
        rect={layout.speedTape}
        scale={scale}
      />
      <VerticalTape
        quantity="altitude"
        readings={readings}
        siPerUnit={altitudeUnit.siPerUnit}
        tapeScale={ALTITUDE_SCALES[altitudeUnit.id]}
        sourceTag={t(`panel.tags.altitude.${altitudeSource}`)}
        unitSymbol={altitudeSymbol}
        label={t(`panel.labels.altitude.${altitudeSource}`, { unit: altitudeSymbol })}
        footer={altitudeFooter}
        rect={layout.altitudeTape}
        scale={scale}
      />
      <VerticalSpeedIndicator readings={readings} rect={layout.verticalSpeed} scale={scale} />
      <HeadingTape
        readings={readings}
        tags={headingTags}
        label={t(`panel.labels.heading.${headingSource ?? 'magnetometer'}`)}
        rect={layout.headingTape}
        scale={scale}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
