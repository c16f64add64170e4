import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalibration, useFlightState } from '../../hooks/useRuntime';
import { resolveTrims } from '../../stores/calibrationStore';
import { usePalette } from '../../theme/PaletteContext';
import { RADII } from '../../theme/tokens';
import { formatSignedAngle } from '../../utils/formatSignedAngle';
import { Icon } from '../Icon';
import { buildBackdropStyle } from '../instruments/instrumentStyles';
import { InstrumentText } from '../instruments/InstrumentText';

/** A smaller trim rounds to 0.0°. */
const MINIMUM_TRIM_DEG = 0.05;

export interface MountCuesProps {
  scale: number;
}

/** The nose direction of a flat mount, and each trim that is changing an instrument. */
export function MountCues({ scale }: MountCuesProps) {
  const { t } = useTranslation();
  const mount = useFlightState(({ attitude }) => attitude.mount);
  const isOffsetApplied = useFlightState(
    ({ heading }) => heading.source !== 'gps' || heading.reference !== 'true',
  );
  const calibration = useCalibration((state) => state);
  const { pitchZeroDeg, rollOffsetDeg } = resolveTrims(calibration, mount);
  const trims = [
    { name: 'pitch', angleDeg: pitchZeroDeg },
    { name: 'roll', angleDeg: rollOffsetDeg },
    { name: 'heading', angleDeg: isOffsetApplied ? calibration.magHeadingOffsetDeg : 0 },
  ] as const;
  const noseAngleDeg = mount?.noseScreenAngleDeg ?? null;

  return (
    <>
      {noseAngleDeg !== null && (
        <Cue caption={t('panel.cues.nose')} scale={scale}>
          <View testID="nose-arrow" style={{ transform: [{ rotate: `${noseAngleDeg}deg` }] }}>
            <Icon name="arrow-up" size={20 * scale} />
          </View>
        </Cue>
      )}
      {trims
        .filter(({ angleDeg }) => Math.abs(angleDeg) >= MINIMUM_TRIM_DEG)
        .map(({ name, angleDeg }) => (
          <Cue key={name} caption={t(`panel.cues.${name}`)} scale={scale}>
            <InstrumentText testID={`${name}-trim`} fontSize={12 * scale}>
              {formatSignedAngle(angleDeg, name === 'heading' ? 0 : 1)}
            </InstrumentText>
          </Cue>
        ))}
    </>
  );
}

interface CueProps extends MountCuesProps {
  caption: string;
  children: ReactNode;
}

function Cue({ caption, scale, children }: CueProps) {
  const palette = usePalette();
  const spacing = { gap: 3 * scale, paddingHorizontal: 6 * scale, paddingVertical: 2 * scale };
  return (
    <View accessible style={[buildBackdropStyle(palette, RADII.pill), styles.cue, spacing]}>
      <InstrumentText fontSize={10 * scale} color="textSecondary">
        {caption}
      </InstrumentText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cue: { flexDirection: 'row', alignItems: 'center' },
});
