import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components/screen';
import { sizes, spacing } from '../../theme/metrics';
import { MiniPlayer } from '../now-playing/mini-player';
import { useDisplayedState } from '../runtime/use-client-state';
import { useReceiver } from '../runtime/use-stored';
import { SceneGrid } from '../scenes/scene-grid';
import { HomeHeader } from './home-header';
import { COLUMN_GAP, getHomeLayout, type HomeLayout } from './home-layout';
import { NoticeRow } from './notice-row';
import { SceneRow } from './scene-row';
import { ShortcutRow } from './shortcut-row';
import { SourceRow } from './source-row';
import { StandbyPanel } from './standby-panel';
import { VolumePanel } from './volume-panel';

interface ArrangementProps {
  layout: HomeLayout;
  isInStandby: boolean;
}

function OneColumnHome({ layout, isInStandby }: ArrangementProps): ReactElement {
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
            <SceneRow />
            <ShortcutRow />
          </View>
          <View style={[styles.footer, layout.isCompact && styles.compactFooter]}>
            <NoticeRow />
            <View style={styles.miniPlayer}>
              <MiniPlayer />
            </View>
          </View>
        </>
      )}
    </Screen>
  );
}

/** A phone in landscape has no height for a header above both columns. */
function TwoColumnHome({ layout, isInStandby }: ArrangementProps): ReactElement {
  const columnStyle = [styles.column, { gap: layout.rowGap }];
  return (
    <Screen
      maxWidth={layout.maxWidth}
      header={!layout.isCompact && <HomeHeader />}
      contentStyle={[styles.content, !layout.isCompact && styles.centeredContent]}
    >
      <View style={styles.columns}>
        <View style={columnStyle}>
          {isInStandby ? <StandbyPanel layout={layout} /> : <VolumePanel layout={layout} />}
          <NoticeRow />
        </View>
        <View style={columnStyle}>
          {layout.isCompact && <HomeHeader />}
          {isInStandby ? (
            <SceneGrid />
          ) : (
            <>
              <SourceRow />
              <SceneRow />
              <ShortcutRow />
              <MiniPlayer />
            </>
          )}
        </View>
      </View>
    </Screen>
  );
}

export function HomeScreen(): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isInStandby = useDisplayedState((state) => state.zones.main.power === false);
  const layout = getHomeLayout({
    width: width - insets.left - insets.right,
    height: height - Math.max(insets.top, spacing.sm) - insets.bottom - sizes.tabBar,
    hasMiniPlayer: useReceiver((receiver) => receiver.capabilities.hasHeos),
  });
  const Arrangement = layout.columnCount === 1 ? OneColumnHome : TwoColumnHome;
  return <Arrangement layout={layout} isInStandby={isInStandby} />;
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingBottom: 0 },
  centeredContent: { justifyContent: 'center' },
  standby: { paddingBottom: spacing.xl },
  footer: { flexGrow: 1 },
  compactFooter: { flexDirection: 'column-reverse', justifyContent: 'flex-end' },
  miniPlayer: { marginHorizontal: -spacing.sm, paddingBottom: spacing.sm },
  columns: { flexDirection: 'row', gap: COLUMN_GAP },
  column: { flex: 1 },
});
