import { Fragment, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppText } from '../src/components/AppText';
import { PillButton } from '../src/components/PillButton';
import { SectionLabel } from '../src/components/SectionLabel';
import { Sheet } from '../src/components/Sheet';
import { PaletteContext } from '../src/theme/PaletteContext';
import { PALETTES } from '../src/theme/palettes';
import type { ScenarioName } from './scenarios';
import { SCENARIO_SECTIONS, SCENARIO_TITLES } from './scenarioTitles';

/** The menu is outside the app and its color mode, so it is always dim. */
const MENU_PALETTE = PALETTES.night;
const SCENARIO_NAMES = Object.keys(SCENARIO_TITLES) as ScenarioName[];

export interface ScenarioMenuProps {
  selectedName: ScenarioName;
  /** Opens the menu at once and shows this text. */
  errorMessage: string | null;
  onSelect: (name: ScenarioName) => void;
}

export function ScenarioMenu({ selectedName, errorMessage, onSelect }: ScenarioMenuProps) {
  const [isOpen, setIsOpen] = useState(errorMessage !== null);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Simulator scenarios"
        hitSlop={{ bottom: 16, left: 8, right: 8 }}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <AppText variant="sectionLabel" allowFontScaling={false} style={styles.tabLabel}>
          Sim
        </AppText>
      </Pressable>
    );
  }

  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <PaletteContext value={MENU_PALETTE}>
        <Sheet title="Simulator scenarios" onClose={() => setIsOpen(false)}>
          {errorMessage !== null && <AppText color="cautionFlag">{errorMessage}</AppText>}
          {SCENARIO_SECTIONS.map((section) => (
            <Fragment key={section}>
              <SectionLabel>{section}</SectionLabel>
              <View style={styles.options}>
                {SCENARIO_NAMES.filter((name) => SCENARIO_TITLES[name][0] === section).map(
                  (name) => (
                    <PillButton
                      key={name}
                      label={SCENARIO_TITLES[name][1]}
                      emphasis={name === selectedName ? 'primary' : 'secondary'}
                      onPress={() => onSelect(name)}
                      style={styles.option}
                    />
                  ),
                )}
              </View>
            </Fragment>
          ))}
        </Sheet>
      </PaletteContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: 0,
    left: '38%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: MENU_PALETTE.surface,
  },
  tabLabel: { color: MENU_PALETTE.textSecondary, fontSize: 10 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 6 },
  option: { flexGrow: 1, paddingHorizontal: 12 },
});
