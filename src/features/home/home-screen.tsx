import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components/screen';
import { sizes, spacing } from '../../theme/metrics';
import { MiniPlayer } from '../now-playing/mini-player';
import { useSession } from '../runtime/runtime-context';
import { useDisplayedState } from '../runtime/use-client-state';
import { useReceiver } from '../runtime/use-stored';
import { SceneChips } from '../scenes/scene-chips';
import { SceneGrid } from '../scenes/scene-grid';
import { HomeHeader } from './home-header';
import { COLUMN_GAP, getHomeLayout, type HomeLayout, MAX_TWO_COLUMN_WIDTH } from './home-layout';
import { LimitWarningRow } from './limit-warning-row';
import { NoticeRow } from './notice-row';
import { ShortcutRow } from './shortcut-row';
import { SourceRow } from './source-row';
import { StandbyPanel } from './standby-panel';
import { VolumePanel } from './volume-panel';

interface ArrangementProps {
  layout: HomeLayout;
  isInStandby: boolean;
}

function PortraitHome({ layout, isInStandby }: ArrangementProps): ReactElement {
  return (
    <Screen
      header={
        <View style={{ paddingBottom: layout.rowGap }}>
          <HomeHeader />
        </View>
      }
      contentStyle={styles.content}
    >
      {isInStandby ? (
        <View style={styles.standby}>
          <StandbyPanel layout={layout} />
          <NoticeRow />
          <SceneGrid />
        </View>
      ) : (
        <>
          <View style={{ gap: layout.rowGap }}>
            <SourceRow />
            <VolumePanel layout={layout} />
            {/* Scenes have their own tab, but the tiles are the only way to the inputs. */}
            <LimitWarningRow>
              <SceneChips />
            </LimitWarningRow>
            <ShortcutRow layout={layout} />
          </View>
          <NoticeRow isCollapsible={layout.isOverflowing} />
          <View style={styles.miniPlayer}>
            <MiniPlayer />
          </View>
        </>
      )}
    </Screen>
  );
}

function VolumeColumn({ layout, isInStandby }: ArrangementProps): ReactElement {
  return (
    <View style={{ gap: layout.rowGap }}>
      {!isInStandby && layout.arrangement !== 'landscape' && <SourceRow />}
      {isInStandby ? <StandbyPanel layout={layout} /> : <VolumePanel layout={layout} />}
      <LimitWarningRow>
        <NoticeRow />
      </LimitWarningRow>
    </View>
  );
}

/** A phone in landscape has no height for a header above both columns. */
function LandscapeHome({ layout, isInStandby }: ArrangementProps): ReactElement {
  return (
    <Screen maxWidth={MAX_TWO_COLUMN_WIDTH} contentStyle={styles.content}>
      <View style={styles.columns}>
        <View style={[styles.column, isInStandby && styles.landscapeStandby]}>
          <VolumeColumn layout={layout} isInStandby={isInStandby} />
        </View>
        <View style={[styles.column, styles.landscapeColumn]}>
          <HomeHeader />
          {isInStandby ? (
            <SceneGrid />
          ) : (
            <>
              <SourceRow />
              <SceneChips />
              <ShortcutRow layout={layout} />
              <MiniPlayer />
            </>
          )}
        </View>
      </View>
    </Screen>
  );
}

function TabletHome({ layout, isInStandby }: ArrangementProps): ReactElement {
  return (
    <Screen
      maxWidth={MAX_TWO_COLUMN_WIDTH}
      contentStyle={[styles.tabletContent, { paddingTop: layout.topOffset }]}
    >
      <HomeHeader />
      <View style={styles.columns}>
        <View style={styles.column}>
          <VolumeColumn layout={layout} isInStandby={isInStandby} />
        </View>
        <View style={[styles.column, styles.tabletColumn]}>
          <SceneGrid />
          {!isInStandby && <ShortcutRow layout={layout} />}
          <MiniPlayer />
        </View>
      </View>
    </Screen>
  );
}

function TallTabletHome({ layout, isInStandby }: ArrangementProps): ReactElement {
  return (
    <Screen footer={<MiniPlayer />} contentStyle={{ paddingTop: layout.topOffset }}>
      <HomeHeader />
      <VolumeColumn layout={layout} isInStandby={isInStandby} />
      {!isInStandby && <ShortcutRow layout={layout} />}
      <SceneGrid />
    </Screen>
  );
}

const ARRANGEMENTS = {
  portrait: PortraitHome,
  landscape: LandscapeHome,
  tablet: TabletHome,
  tallTablet: TallTabletHome,
};

export function HomeScreen(): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isInStandby = useDisplayedState((state) => state.zones.main.power === false);
  const layout = getHomeLayout({
    width: width - insets.left - insets.right,
    height: height - Math.max(insets.top, spacing.sm) - insets.bottom - sizes.tabBar,
    hasMiniPlayer: useReceiver((receiver) => receiver.capabilities.hasHeos),
  });
  const receiverId = useSession().record.id;
  const Arrangement = ARRANGEMENTS[layout.arrangement];
  // The key discards the previous receiver's scroll offsets, warning and drag.
  return <Arrangement key={receiverId} layout={layout} isInStandby={isInStandby} />;
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingBottom: 0 },
  standby: { paddingBottom: spacing.xl },
  miniPlayer: { marginHorizontal: -spacing.sm, paddingBottom: spacing.sm },
  columns: { flexDirection: 'row', gap: COLUMN_GAP },
  column: { flex: 1 },
  landscapeStandby: { paddingTop: spacing.xxxl },
  landscapeColumn: { gap: spacing.gap, paddingBottom: spacing.sm },
  tabletContent: { gap: spacing.xxxl },
  tabletColumn: { gap: spacing.lg },
});
