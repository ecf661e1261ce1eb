import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Terminal from 'lucide-react-native/icons/terminal';
import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { StatusView } from '../../components/status-view';
import type { TrafficEntry } from '../../receiver/traffic-log';
import { spacing } from '../../theme/metrics';
import { useInputs, useVolumeUnit } from '../runtime/use-stored';
import { LogRow } from './log-row';
import { useTrafficEntries } from './use-traffic-entries';

/** Within this distance of the newest line, in points, the list follows new lines. */
const MAX_FOLLOWING_OFFSET = 24;
const INITIAL_ROW_COUNT = 20;
/** In viewport heights. */
const RENDER_WINDOW_SIZE = 5;

interface LogListProps {
  isFollowing: boolean;
  onFollowingChange: (isFollowing: boolean) => void;
}

/** Inverted, so that offset 0 is the newest line and opening a full log renders only its end. */
export function LogList({ isFollowing, onFollowingChange }: LogListProps): ReactElement {
  const entries = useTrafficEntries(isFollowing);
  const unit = useVolumeUnit();
  const inputs = useInputs();
  const listRef = useRef<FlatList<TrafficEntry>>(null);
  useEffect(() => {
    if (isFollowing) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isFollowing]);

  if (entries.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <StatusView
          isCompact
          isCentered
          icon={Terminal}
          color="textSecondary"
          title="Nothing here yet"
          message="Send MV? to ask for the volume."
        />
      </ScrollView>
    );
  }
  return (
    <View style={styles.log}>
      <FlatList
        ref={listRef}
        aria-label="Log"
        tabIndex={0}
        inverted
        keyboardDismissMode="on-drag"
        data={entries}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <LogRow entry={item} unit={unit} inputs={inputs} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        onScroll={({ nativeEvent }) =>
          onFollowingChange(nativeEvent.contentOffset.y <= MAX_FOLLOWING_OFFSET)
        }
        contentContainerStyle={styles.listContent}
      />
      {!isFollowing && (
        <Button
          size="small"
          icon={ArrowDown}
          label="Jump to latest"
          onPress={() => onFollowingChange(true)}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  log: { flex: 1 },
  emptyContent: { flexGrow: 1 },
  // The end of an inverted list is its top, where a short log starts.
  listContent: { flexGrow: 1, justifyContent: 'flex-end' },
  jumpButton: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
