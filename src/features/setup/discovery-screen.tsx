import { router, useFocusEffect } from 'expo-router';
import RadioReceiver from 'lucide-react-native/icons/radio-receiver';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { PressableBase } from '../../components/pressable-base';
import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { StatusView } from '../../components/status-view';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import { spacing } from '../../theme/metrics';
import type { NetworkProblem } from '../connection/use-network-problem';
import { useRuntime, useServices } from '../runtime/runtime-context';
import { useObservable } from '../runtime/use-observable';
import { leaveScreen } from '../shell/leave-screen';
import { DemoButton } from './demo-button';
import { DiscoveredReceiverRow } from './discovered-receiver-row';
import { FAILURE_APPEARANCES } from './failure-appearances';
import { HintList } from './hint-list';
import { OpenSettingsButton } from './open-settings-button';
import { ReceiverSearch, type SearchState } from './receiver-search';

/** Keeps the link on one line at 320 pt. */
const MAX_HEADER_FONT_SCALE = 1.3;

type SearchStatus = 'searching' | 'found' | 'nothingFound' | NetworkProblem;

const APPEARANCES: Record<SearchStatus, ComponentProps<typeof StatusView>> = {
  searching: {
    icon: RadioReceiver,
    title: 'Find your receiver',
    message: 'Looking for Denon and Marantz receivers on your Wi-Fi.',
    isPulsing: true,
  },
  found: {
    icon: RadioReceiver,
    title: 'Find your receiver',
    message: 'Here are the Denon and Marantz receivers on your Wi-Fi.',
  },
  nothingFound: {
    icon: WifiOff,
    color: 'textSecondary',
    title: 'No receivers yet',
    message: 'Three things usually fix this.',
  },
  noWifi: { ...FAILURE_APPEARANCES.noWifi, color: 'textSecondary' },
  permissionDenied: { ...FAILURE_APPEARANCES.permissionDenied, color: 'textSecondary' },
};

function getSearchStatus({ isSearching, receivers, networkProblem }: SearchState): SearchStatus {
  if (receivers.length === 0 && networkProblem !== null) return networkProblem;
  if (isSearching) return 'searching';
  return receivers.length === 0 ? 'nothingFound' : 'found';
}

function DiscoveryHeader(): ReactElement {
  const { activeSession } = useRuntime();
  // Read once, so that saving the first receiver does not change the header as Setup closes.
  const [hasReceiver] = useState(() => activeSession.getState() !== null);
  if (hasReceiver) return <CompactHeader title="Add receiver" onBack={() => leaveScreen('/')} />;
  return (
    <PressableBase
      label="Restore from a backup"
      onPress={() => router.navigate('/backup')}
      style={styles.backupLink}
    >
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        Restore from a backup
      </Text>
    </PressableBase>
  );
}

export function DiscoveryScreen(): ReactElement {
  const services = useServices();
  const [search] = useState(() => new ReceiverSearch(services));
  const searchState = useObservable(search.state);
  const { receivers } = searchState;
  const status = getSearchStatus(searchState);
  const appearance = APPEARANCES[status];
  useFocusEffect(search.startSearch);
  useAnnouncement(status === 'found' ? appearance.message : appearance.title);
  return (
    <Screen header={<DiscoveryHeader />}>
      <StatusView {...appearance}>
        {status === 'nothingFound' && <HintList cause={status} />}
        {receivers.length > 0 && (
          <ListSection>
            {receivers.map((receiver) => (
              <DiscoveredReceiverRow key={receiver.host} receiver={receiver} />
            ))}
            {status === 'found' && (
              <ListRow
                leading={<IconBadge icon={RotateCw} />}
                title="Search again"
                tone="accent"
                onPress={search.restartSearch}
              />
            )}
          </ListSection>
        )}
      </StatusView>
      {/* Not a footer: in a short window, fixed buttons would cover the receivers. */}
      <View style={styles.buttons}>
        {status === 'permissionDenied' && <OpenSettingsButton />}
        {(status === 'nothingFound' || status === 'noWifi') && (
          <Button label="Search again" onPress={search.restartSearch} />
        )}
        <Button
          variant="secondary"
          label="Enter IP address"
          onPress={() => router.navigate('/setup/address')}
        />
        <DemoButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backupLink: { alignSelf: 'flex-end', justifyContent: 'center' },
  buttons: { marginTop: 'auto', gap: spacing.gap },
});
