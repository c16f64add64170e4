import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime, useSettings, useUnitSet } from '../../hooks/useRuntime';
import { MAP_RANGES } from '../../map/mapRanges';
import type { MapAppearance } from '../../map/mapUpdate';
import { usePalette } from '../../theme/PaletteContext';
import { convertToSi } from '../../utils/units';

export function useMapAppearance(): MapAppearance {
  const { t } = useTranslation();
  const { background, textPrimary, textSecondary } = usePalette();
  const distanceUnit = useUnitSet().distance;
  const mapMode = useSettings((settings) => settings.mapMode);
  const rangeIndex = useStore(useRuntime().airports.mapStore, (state) => state.rangeIndex);
  const range = MAP_RANGES[distanceUnit.id][rangeIndex];
  return {
    colors: { background, textPrimary, textSecondary },
    isHeadingUp: mapMode === 'headingUp',
    rangeM: convertToSi(range, distanceUnit),
    rangeLabel: `${range} ${t(`common.units.${distanceUnit.id}`)}`,
    northLabel: t('airports.map.north'),
  };
}
