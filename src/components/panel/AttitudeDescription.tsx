import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AttitudeState } from '../../estimation/attitude/types';
import { useFlightState, useRuntime } from '../../hooks/useRuntime';
import { i18n } from '../../i18n';
import type { InstrumentLayout } from '../instruments/instrumentLayout';
import { buildCenteredStyle } from '../instruments/instrumentStyles';
import { useAttitudeFailureText } from './useAttitudeFailureText';

const UPDATE_INTERVAL_MS = 1000;

export interface AttitudeDescriptionProps {
  layout: InstrumentLayout;
}

/** An invisible view that gives screen readers the attitude, or the cause of its failure. */
export function AttitudeDescription({ layout }: AttitudeDescriptionProps) {
  const { t } = useTranslation();
  const { stateStore } = useRuntime().flightSession;
  const isKnown = useFlightState(({ attitude }) => attitude.pitchDeg !== null);
  const failureText = useAttitudeFailureText();
  const [angles, setAngles] = useState(() => describeAngles(stateStore.getState().attitude));

  useEffect(() => {
    const updateAngles = () => setAngles(describeAngles(stateStore.getState().attitude));
    const timer = setInterval(updateAngles, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [stateStore]);

  const size = 2 * layout.ladderRadius;
  return (
    <View
      accessible
      role={isKnown ? 'img' : 'alert'}
      aria-label={isKnown ? angles : t('panel.attitude.failureLabel', { ...failureText })}
      style={[buildCenteredStyle(layout.centerX, layout.centerY, size, size), styles.description]}
    />
  );
}

function describeAngles({ pitchDeg, rollDeg }: AttitudeState): string {
  if (pitchDeg === null || rollDeg === null) return i18n.t('panel.attitude.label');
  const pitch = Math.round(pitchDeg);
  const roll = Math.round(rollDeg);
  return i18n.t('panel.attitude.anglesLabel', {
    pitch: i18n.t(`panel.attitude.pitch.${getSignName(pitch)}`, { degrees: Math.abs(pitch) }),
    bank: i18n.t(`panel.attitude.bank.${getSignName(roll)}`, { degrees: Math.abs(roll) }),
  });
}

function getSignName(value: number) {
  if (value === 0) return 'zero';
  return value > 0 ? 'positive' : 'negative';
}

const styles = StyleSheet.create({
  description: { pointerEvents: 'box-none' },
});
