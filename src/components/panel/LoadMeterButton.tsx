import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { useRuntime } from '../../hooks/useRuntime';
import { usePalette } from '../../theme/PaletteContext';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AnimatedText } from '../instruments/AnimatedText';
import { getBottom, getRight, type InstrumentLayout } from '../instruments/instrumentLayout';
import { buildBackdropStyle, buildRectStyle } from '../instruments/instrumentStyles';
import { InstrumentText } from '../instruments/InstrumentText';
import { useReading, type Reading, type ReadingsSource } from '../instruments/readings';
import { OverlayButton } from './OverlayButton';

const LEVEL_FLIGHT_G = 1;

export interface LoadMeterButtonProps {
  readings: ReadingsSource;
  layout: InstrumentLayout;
}

/** The G load and its peak. A tap resets the peak. */
export function LoadMeterButton({ readings, layout }: LoadMeterButtonProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { altitudeTape, scale } = layout;
  const gLoad = useReading(readings, 'gLoad', 0.1);
  const { peakG, resetPeak } = usePeakLoad();

  const width = 58 * scale;
  const height = 38 * scale;
  const rect = {
    left: altitudeTape.left - 4 * scale - width,
    top: getBottom(altitudeTape) - height,
    width,
    height,
  };
  const targetWidth = Math.max(width, TOUCH_TARGET_SIZE);
  const targetHeight = Math.max(height, TOUCH_TARGET_SIZE);
  return (
    <>
      <View style={[buildRectStyle(rect), buildBackdropStyle(palette, 9 * scale), styles.meter]}>
        <LoadRow name="current" gLoad={gLoad} fontSize={16 * scale} scale={scale} />
        <LoadRow name="peak" gLoad={peakG} fontSize={12 * scale} scale={scale} />
      </View>
      <OverlayButton
        label={t('panel.load.resetPeak')}
        onPress={resetPeak}
        borderRadius={9 * scale}
        rect={{
          left: getRight(rect) - targetWidth,
          top: getBottom(rect) - targetHeight,
          width: targetWidth,
          height: targetHeight,
        }}
      />
    </>
  );
}

/** The highest load since the panel opened, from every accelerometer sample. */
function usePeakLoad() {
  const { flightSession, services } = useRuntime();
  const peakG = useSharedValue<number | null>(LEVEL_FLIGHT_G);
  // Reading `peakG` here would wait for the UI thread on every sample.
  const latestPeakG = useRef(LEVEL_FLIGHT_G);

  useEffect(
    () =>
      flightSession.subscribeToGLoad(({ gLoad }) => {
        if (gLoad <= latestPeakG.current) return;
        latestPeakG.current = gLoad;
        peakG.set(gLoad);
      }),
    [flightSession, peakG],
  );

  const resetPeak = () => {
    services.haptics.playEffect('selection');
    latestPeakG.current = LEVEL_FLIGHT_G;
    peakG.set(LEVEL_FLIGHT_G);
  };
  return { peakG, resetPeak };
}

interface LoadRowProps {
  name: 'current' | 'peak';
  gLoad: Reading;
  fontSize: number;
  scale: number;
}

function LoadRow({ name, gLoad, fontSize, scale }: LoadRowProps) {
  const { t } = useTranslation();
  const unknownText = t('common.unknownValue');
  const text = useDerivedValue(() => gLoad.get()?.toFixed(1) ?? unknownText);
  return (
    <View style={[styles.row, { paddingHorizontal: 5 * scale }]}>
      <InstrumentText aria-hidden fontSize={10 * scale} color="textSecondary">
        {t(`panel.load.${name}.caption`)}
      </InstrumentText>
      <AnimatedText
        testID={`${name}-load-readout`}
        text={text}
        label={t(`panel.load.${name}.label`)}
        fontSize={fontSize}
        style={[styles.value, { width: fontSize * 2, height: fontSize * 1.2 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { textAlign: 'right' },
});
