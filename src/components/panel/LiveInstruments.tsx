import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFlightState, useSettings, useUnitSet } from '../../hooks/useRuntime';
import { convertFromSi, HPA_PER_INHG, M_PER_S_PER_KNOT } from '../../utils/units';
import { FlightInstruments } from '../instruments/FlightInstruments';
import type { InstrumentLayout } from '../instruments/instrumentLayout';
import type { ReadingsSource } from '../instruments/readings';
import type { TapeFooter } from '../instruments/VerticalTape';
import { formatWindDirection } from '../formatValues';
import { useAttitudeFailureText } from './useAttitudeFailureText';

export interface LiveInstrumentsProps {
  readings: ReadingsSource;
  layout: InstrumentLayout;
  areChevronsEnabled: boolean;
}

/** The instruments, labelled with the sources and settings in use. */
export const LiveInstruments = memo(function LiveInstruments(props: LiveInstrumentsProps) {
  const sources = useFlightState(({ speed, altitude, heading }) => ({
    speedKind: speed.kind,
    altitudeSource: altitude.source,
    headingSource: heading.source,
    headingReference: heading.reference,
  }));
  const failureText = useAttitudeFailureText();
  const windFooter = useWindFooter();
  const altimeterFooter = useAltimeterFooter();
  return (
    <FlightInstruments
      {...props}
      {...sources}
      failureText={failureText}
      speedFooter={windFooter}
      altitudeFooter={sources.altitudeSource === 'baro' ? altimeterFooter : undefined}
    />
  );
});

function useWindFooter(): TapeFooter | undefined {
  const { t } = useTranslation();
  const { speed: speedUnit } = useUnitSet();
  const { windFromDeg, windSpeed } = useSettings(({ windFromDeg, windSpeed }) => ({
    windFromDeg,
    windSpeed,
  }));
  if (windSpeed === 0) return undefined;
  const direction = formatWindDirection({ windFromDeg, windSpeed });
  const speed = Math.round(convertFromSi(windSpeed * M_PER_S_PER_KNOT, speedUnit));
  return { caption: t('panel.wind.caption'), value: t('panel.wind.value', { direction, speed }) };
}

function useAltimeterFooter(): TapeFooter {
  const { t } = useTranslation();
  const { qnhHpa, pressureUnit } = useSettings(({ qnhHpa, pressureUnit }) => ({
    qnhHpa,
    pressureUnit,
  }));
  const pressure = pressureUnit === 'hpa' ? qnhHpa.toFixed(0) : (qnhHpa / HPA_PER_INHG).toFixed(2);
  return {
    caption: t('panel.altimeterSetting.caption'),
    value: `${pressure} ${t(`common.units.${pressureUnit}`)}`,
  };
}
