import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReplay } from '../../hooks/useReplay';
import type { Debrief } from '../../recording/debrief/loadDebrief';
import type { ReplayController } from '../../recording/debrief/ReplayController';
import type { Recording } from '../../recording/recording';
import { PillSelector } from '../PillSelector';
import { PlotsCard } from './PlotsCard';
import { ReplayControls } from './ReplayControls';
import { ReplayDisplay } from './ReplayDisplay';
import { SummaryCard } from './SummaryCard';
import { TrackCard } from './TrackCard';

/** The smallest window that shows every card at once. */
const DASHBOARD_MINIMUM_SIZE = { width: 700, height: 600 };
const TAB_NAMES = ['summary', 'plots', 'track'] as const;

type TabName = (typeof TAB_NAMES)[number];

export interface DebriefViewProps {
  recording: Recording;
  debrief: Debrief;
  /** A sheet is open over the view, which pauses the replay. */
  isCovered: boolean;
}

interface LayoutProps extends Omit<DebriefViewProps, 'isCovered'> {
  replay: ReplayController;
}

interface TabbedLayoutProps extends LayoutProps {
  tabName: TabName;
  onSelectTab: (tabName: TabName) => void;
}

export function DebriefView({ recording, debrief, isCovered }: DebriefViewProps) {
  const replay = useReplay(debrief.log);
  const [tabName, setTabName] = useState<TabName>('summary');
  useEffect(() => {
    if (isCovered) replay.pause();
  }, [isCovered, replay]);
  const { width, height } = useWindowDimensions();
  const isLarge = width >= DASHBOARD_MINIMUM_SIZE.width && height >= DASHBOARD_MINIMUM_SIZE.height;
  const layoutProps = { recording, debrief, replay };
  return isLarge ? (
    <DashboardLayout {...layoutProps} />
  ) : (
    <TabbedLayout {...layoutProps} tabName={tabName} onSelectTab={setTabName} />
  );
}

function DashboardLayout({ recording, debrief, replay }: LayoutProps) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <ScrollView contentContainerStyle={styles.dashboard}>
      <SummaryCard
        recording={recording}
        debrief={debrief}
        replay={replay}
        columnCount={width / fontScale > 1000 ? 6 : 3}
      />
      <View style={styles.dashboardRow}>
        <ReplayDisplay replay={replay} startedAt={recording.startedAt} style={styles.wide} />
        <TrackCard track={debrief.track} replay={replay} style={styles.narrow} />
      </View>
      <ReplayControls replay={replay} hasSkipForward />
      <PlotsCard debrief={debrief} replay={replay} style={styles.dashboardPlots} />
    </ScrollView>
  );
}

/** The replay stays in view, beside or above one card at a time. */
function TabbedLayout({ recording, debrief, replay, tabName, onSelectTab }: TabbedLayoutProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={[styles.tabbed, isLandscape && styles.row]}>
      <View style={[styles.column, isLandscape ? styles.besideTabs : styles.aboveTabs]}>
        <ReplayDisplay replay={replay} startedAt={recording.startedAt} style={styles.fill} />
        <ReplayControls replay={replay} hasSkipForward={width > 800} />
      </View>
      <View style={[styles.column, styles.fill]}>
        <PillSelector
          label={t('debrief.views.label')}
          options={TAB_NAMES.map((name) => ({ value: name, label: t(`debrief.views.${name}`) }))}
          selectedValue={tabName}
          onSelect={onSelectTab}
        />
        {tabName === 'summary' && (
          <ScrollView contentContainerStyle={styles.growing}>
            <SummaryCard
              recording={recording}
              debrief={debrief}
              replay={replay}
              columnCount={2}
              style={styles.growing}
            />
          </ScrollView>
        )}
        {tabName === 'plots' && <PlotsCard debrief={debrief} replay={replay} style={styles.fill} />}
        {tabName === 'track' && (
          <TrackCard track={debrief.track} replay={replay} style={styles.fill} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  column: { gap: 8 },
  dashboard: { flexGrow: 1, gap: 12, paddingBottom: 16 },
  dashboardRow: { flex: 1, minHeight: 260, maxHeight: 400, flexDirection: 'row', gap: 12 },
  dashboardPlots: { flex: 1, minHeight: 250 },
  wide: { flex: 3 },
  narrow: { flex: 2 },
  tabbed: { flex: 1, gap: 10, paddingBottom: 8 },
  besideTabs: { flex: 1.1 },
  aboveTabs: { flex: 0.9 },
});
