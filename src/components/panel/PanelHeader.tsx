import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { ErrorBoundary } from '../ErrorBoundary';
import { IconButton } from '../IconButton';
import type { InstrumentLayout } from '../instruments/instrumentLayout';
import { buildRectStyle } from '../instruments/instrumentStyles';
import { RecordButton } from '../recordings/RecordButton';
import { DeviceStatus } from './DeviceStatus';

export interface PanelHeaderProps {
  layout: InstrumentLayout;
  isDecluttered: boolean;
}

export function PanelHeader({ layout, isDecluttered }: PanelHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[buildRectStyle({ ...layout.content, height: TOUCH_TARGET_SIZE }), styles.header]}>
      <ErrorBoundary renderFallback={() => null}>
        <RecordButton />
      </ErrorBoundary>
      <View style={styles.status}>
        {!isDecluttered && <DeviceStatus scale={Math.min(layout.scale, 1.2)} />}
        <IconButton
          iconName="settings-outline"
          label={t('panel.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', pointerEvents: 'box-none' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: 'auto' },
});
