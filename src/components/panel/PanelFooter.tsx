import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AirportChip } from '../airports/AirportChip';
import { ErrorBoundary } from '../ErrorBoundary';
import { IconButton } from '../IconButton';
import { getRight, type InstrumentLayout } from '../instruments/instrumentLayout';
import { buildRectStyle } from '../instruments/instrumentStyles';
import { Clock } from './Clock';

/** A narrower area gets a button that only opens the airport sheet. */
const MINIMUM_CHIP_WIDTH = 140;

export interface PanelFooterProps {
  layout: InstrumentLayout;
  hasAirportChip: boolean;
  onSelectAirport: () => void;
}

/** The clock and the airport chip, on either side of the heading tape. */
export function PanelFooter({ layout, hasAirportChip, onSelectAirport }: PanelFooterProps) {
  const { t } = useTranslation();
  const { content, headingTape, isCompact, scale } = layout;
  const chipLeft = getRight(headingTape) + 6 * scale;
  const clockArea = { ...headingTape, left: content.left, width: headingTape.left - content.left };
  const chipArea = { ...headingTape, left: chipLeft, width: getRight(content) - chipLeft };
  return (
    <>
      <View style={[buildRectStyle(clockArea), styles.area]}>
        <Clock scale={scale} width={isCompact ? layout.speedTape.width : undefined} />
      </View>
      {hasAirportChip && (
        <View style={[buildRectStyle(chipArea), styles.area, styles.chipArea]}>
          <ErrorBoundary renderFallback={() => null}>
            {chipArea.width >= MINIMUM_CHIP_WIDTH ? (
              <AirportChip onPress={onSelectAirport} />
            ) : (
              <IconButton
                iconName="locate-outline"
                label={t('airports.chip.nearest')}
                onPress={onSelectAirport}
              />
            )}
          </ErrorBoundary>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  area: { flexDirection: 'row', pointerEvents: 'box-none' },
  chipArea: { alignItems: 'center', justifyContent: 'flex-end' },
});
