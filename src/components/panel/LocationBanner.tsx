import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFlightState, useServices } from '../../hooks/useRuntime';
import type { LocationAccess } from '../../services/deviceServices';
import { usePalette } from '../../theme/PaletteContext';
import { Icon } from '../Icon';
import type { InstrumentLayout } from '../instruments/instrumentLayout';
import { buildBackdropStyle } from '../instruments/instrumentStyles';
import { InstrumentText } from '../instruments/InstrumentText';
import { Touchable } from '../Touchable';

export interface LocationBannerProps {
  access: Exclude<LocationAccess, 'granted'>;
  layout: InstrumentLayout;
}

/** Says why there is no GPS. A tap opens the system's settings, or its prompt if that may show. */
export function LocationBanner({ access: storedAccess, layout }: LocationBannerProps) {
  const { isCompact, scale } = layout;
  const { t } = useTranslation();
  const palette = usePalette();
  const { location, system } = useServices();
  const isInFlight = useFlightState(({ attitude }) => attitude.isInFlight);
  const [promptResult, setPromptResult] = useState<LocationAccess>('undetermined');
  const access = storedAccess === 'undetermined' ? promptResult : storedAccess;
  if (access === 'granted') return null;

  // A system dialog can pause the sensors, so none is raised in flight.
  const canPrompt = access === 'undetermined' && !isInFlight;
  const restoreAccess = () => {
    if (canPrompt) void location.requestAccess().then(setPromptResult);
    else system.openAppSettings();
  };
  const cause = t(`panel.location.${access}`);
  const action = t(canPrompt ? 'panel.location.allow' : 'panel.location.openSettings');
  const bannerStyle = {
    ...buildBackdropStyle(palette, 9 * scale),
    borderColor: palette.cautionFlag,
    paddingHorizontal: 6 * scale,
    paddingVertical: isCompact ? 3 : 5 * scale,
  };
  return (
    <Touchable
      aria-label={t('panel.location.label', { cause, action })}
      onPress={restoreAccess}
      style={isCompact && styles.rowTarget}
    >
      <View style={[bannerStyle, isCompact ? styles.row : styles.column]}>
        <InstrumentText
          fontSize={isCompact ? 11 : 12 * scale}
          color="cautionFlag"
          numberOfLines={isCompact ? 1 : 2}
          style={styles.cause}
        >
          {cause}
        </InstrumentText>
        <View style={styles.row}>
          {!isCompact && <InstrumentText fontSize={13 * scale}>{action}</InstrumentText>}
          <Icon name="chevron-forward" size={13 * scale} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  rowTarget: { flexShrink: 1, alignSelf: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  column: { flexGrow: 1, justifyContent: 'center', gap: 2 },
  cause: { flexShrink: 1 },
});
