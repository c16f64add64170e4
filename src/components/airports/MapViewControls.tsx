import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime, useSettings } from '../../hooks/useRuntime';
import { LAST_RANGE_INDEX } from '../../map/mapRanges';
import { IconButton } from '../IconButton';
import { PillSelector } from '../PillSelector';

const MAP_MODES = ['northUp', 'headingUp'] as const;

export function MapViewControls() {
  const { t } = useTranslation();
  const { airports, settingsStore } = useRuntime();
  const mapMode = useSettings((settings) => settings.mapMode);
  const rangeIndex = useStore(airports.mapStore, (state) => state.rangeIndex);
  return (
    <View style={styles.row}>
      <PillSelector
        label={t('airports.map.mode')}
        options={MAP_MODES.map((value) => ({ value, label: t(`airports.map.${value}`) }))}
        selectedValue={mapMode}
        onSelect={(value) => settingsStore.setState({ mapMode: value })}
        style={styles.modeSelector}
      />
      <IconButton
        iconName="remove"
        label={t('airports.map.zoomOut')}
        disabled={rangeIndex === LAST_RANGE_INDEX}
        onPress={() => airports.mapStore.setState({ rangeIndex: rangeIndex + 1 })}
      />
      <IconButton
        iconName="add"
        label={t('airports.map.zoomIn')}
        disabled={rangeIndex === 0}
        onPress={() => airports.mapStore.setState({ rangeIndex: rangeIndex - 1 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, marginTop: 'auto' },
  modeSelector: { flexShrink: 1, marginRight: 'auto' },
});
