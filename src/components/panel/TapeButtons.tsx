import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFlightState, useRuntime } from '../../hooks/useRuntime';
import type { Settings } from '../../stores/settingsStore';
import { usePalette } from '../../theme/PaletteContext';
import { RADII, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { HEADING_READOUT_WIDTH } from '../instruments/HeadingTape';
import { getRight, type InstrumentLayout, type Rect } from '../instruments/instrumentLayout';
import { buildRectStyle } from '../instruments/instrumentStyles';
import { InstrumentText } from '../instruments/InstrumentText';
import { Touchable } from '../Touchable';
import { OverlayButton } from './OverlayButton';

export interface TapeButtonsProps {
  layout: InstrumentLayout;
  onEditWind: () => void;
  onEditAltimeterSetting: () => void;
}

/** The tapes' own buttons, and the offers of another source while there is no GPS. */
export function TapeButtons({ layout, onEditWind, onEditAltimeterSetting }: TapeButtonsProps) {
  const { t } = useTranslation();
  const { speedTape, altitudeTape, headingTape, centerX, centerY, scale } = layout;
  const { canUseBarometer, canUseCompass, isVariationKnown } = useFlightState(
    ({ gps, altitude, heading }) => ({
      canUseBarometer:
        gps.status === 'unavailable' &&
        altitude.source === 'gps' &&
        altitude.barometerStatus === 'ready',
      canUseCompass:
        gps.status === 'unavailable' &&
        heading.source === 'gps' &&
        heading.magnetometerStatus === 'ready',
      isVariationKnown: heading.magneticVariationDeg !== null,
    }),
  );
  const compassLeft = centerX + (HEADING_READOUT_WIDTH / 2) * scale;

  return (
    <>
      <OverlayButton
        rect={speedTape}
        borderRadius={RADII.tile * scale}
        label={t('panel.wind.edit')}
        onPress={onEditWind}
      />
      <OverlayButton
        rect={altitudeTape}
        borderRadius={RADII.tile * scale}
        label={t('panel.altimeterSetting.edit')}
        onPress={onEditAltimeterSetting}
      />
      {canUseBarometer && (
        <SourceButton
          label={t('panel.useBarometer')}
          settings={{ altSource: 'baro' }}
          rect={{ ...altitudeTape, top: centerY + 20 * scale, height: TOUCH_TARGET_SIZE }}
          scale={scale}
        />
      )}
      {canUseCompass && (
        <SourceButton
          label={t('panel.useCompass')}
          // Without a variation a true heading would stay blank.
          settings={{
            headingSource: 'magnetometer',
            ...(!isVariationKnown && { headingRef: 'magnetic' }),
          }}
          rect={{ ...headingTape, left: compassLeft, width: getRight(headingTape) - compassLeft }}
          scale={scale}
        />
      )}
    </>
  );
}

interface SourceButtonProps {
  label: string;
  /** Stored on a tap. */
  settings: Partial<Settings>;
  /** The touch target. The visible button lies along its lower edge. */
  rect: Rect;
  scale: number;
}

function SourceButton({ label, settings, rect, scale }: SourceButtonProps) {
  const palette = usePalette();
  const { settingsStore, services } = useRuntime();
  const selectSource = () => {
    services.haptics.playEffect('selection');
    settingsStore.setState(settings);
  };
  const faceStyle = {
    minHeight: 32 * scale,
    margin: 3 * scale,
    borderRadius: 10 * scale,
    backgroundColor: palette.textPrimary,
  };
  return (
    <Touchable onPress={selectSource} style={[buildRectStyle(rect), styles.target]}>
      <View style={[faceStyle, styles.face]}>
        <InstrumentText fontSize={12.5 * scale} color="textOnFill" style={styles.label}>
          {label}
        </InstrumentText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'flex-end' },
  face: { justifyContent: 'center' },
  label: { textAlign: 'center' },
});
