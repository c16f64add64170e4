import { StyleSheet, View } from 'react-native';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { usePalette } from '../../theme/PaletteContext';
import {
  FLAG_COLUMN_WIDTH,
  getRight,
  type InstrumentLayout,
} from '../instruments/instrumentLayout';
import { buildRectStyle } from '../instruments/instrumentStyles';
import { InstrumentText } from '../instruments/InstrumentText';
import { LocationBanner } from './LocationBanner';
import { MountCues } from './MountCues';
import { useCautionFlags, type CautionFlag } from './useCautionFlags';

/** A compact layout has its flags in a row of this height above the tapes. */
export const FLAG_ROW_HEIGHT = 27;

export interface AnnunciatorsProps {
  layout: InstrumentLayout;
  isDecluttered: boolean;
}

/** The caution flags, the location banner and the trim cues, beside the speed tape. */
export function Annunciators({ layout, isDecluttered }: AnnunciatorsProps) {
  const { content, speedTape, isCompact, scale } = layout;
  const flags = useCautionFlags();
  const access = useLocationAccess();
  const hasBanner = access !== null && access !== 'granted' && !isDecluttered;

  // With many flags only the titles fit, and the cues give way.
  const itemCount = flags.length + (hasBanner ? 1 : 0);
  const reasonCount = (itemCount <= 2 ? 2 : 1) - (isCompact ? 1 : 0);
  const hasCues = !isDecluttered && (isCompact || itemCount <= 3);

  const gap = 4 * scale;
  const column = {
    left: getRight(speedTape) + gap,
    top: speedTape.top,
    width: FLAG_COLUMN_WIDTH * scale,
    height: speedTape.height,
  };
  const row = { ...content, top: speedTape.top - FLAG_ROW_HEIGHT, height: FLAG_ROW_HEIGHT - 4 };

  return (
    <>
      {hasCues && (
        <View style={[buildRectStyle(column), styles.cues, { gap: gap / 2 }]}>
          <MountCues scale={scale} />
        </View>
      )}
      <View
        style={[
          buildRectStyle(isCompact ? row : column),
          isCompact ? styles.row : styles.column,
          { gap },
        ]}
      >
        {flags.map(({ title, reason }, index) => (
          <Flag
            key={title}
            title={title}
            reason={index < reasonCount ? reason : undefined}
            layout={layout}
          />
        ))}
        {hasBanner && <LocationBanner access={access} layout={layout} />}
      </View>
    </>
  );
}

interface FlagProps extends CautionFlag {
  layout: InstrumentLayout;
}

function Flag({ title, reason, layout: { isCompact, scale } }: FlagProps) {
  const palette = usePalette();
  const flagStyle = {
    backgroundColor: palette.cautionFlag,
    borderRadius: 9 * scale,
    paddingHorizontal: 6 * scale,
    paddingVertical: isCompact ? 0 : 4 * scale,
  };
  return (
    <View
      accessible
      role="alert"
      testID="caution-flag"
      style={[flagStyle, isCompact && styles.rowFlag, reason !== undefined && styles.shrinkable]}
    >
      <InstrumentText fontSize={isCompact ? 12 : 13.5 * scale} color="textOnFill">
        {title}
      </InstrumentText>
      {reason !== undefined && (
        <InstrumentText
          fontSize={isCompact ? 11 : 11.5 * scale}
          color="textOnFill"
          numberOfLines={isCompact ? 1 : 2}
          style={styles.shrinkable}
        >
          {reason}
        </InstrumentText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { pointerEvents: 'box-none' },
  row: { flexDirection: 'row', pointerEvents: 'box-none' },
  rowFlag: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinkable: { flexShrink: 1 },
  cues: { alignItems: 'flex-start', justifyContent: 'flex-end', pointerEvents: 'none' },
});
