import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Speaker from 'lucide-react-native/icons/speaker';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type LabeledAction } from '../../components/button';
import { Dialog, DIALOG_BUTTON_STYLE } from '../../components/dialog';
import { Icon } from '../../components/icon';
import { PressableBase } from '../../components/pressable-base';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import { sizes, spacing } from '../../theme/metrics';
import { useIsHttpControl } from '../connection/use-is-http-control';
import { useIsConnected } from '../runtime/use-client-state';
import { usePlayingZoneNames } from '../zones/use-playing-zone-names';

const HTTP_NOTICE_TEXT = 'Another app is controlling the receiver.';

function Notice({ icon, label, onPress }: LabeledAction & { icon: LucideIcon }): ReactElement {
  return (
    <PressableBase label={label} onPress={onPress} style={styles.notice}>
      <Icon icon={icon} size={16} color="accentText" />
      <Text variant="caption" color="accentText" numberOfLines={2} style={styles.text}>
        {label}
      </Text>
      <Icon icon={ChevronRight} size={14} color="accentText" />
    </PressableBase>
  );
}

function HttpControlNotice(): ReactElement {
  const [isExplained, setIsExplained] = useState(false);
  const closeDialog = (): void => setIsExplained(false);
  useAnnouncement(`${HTTP_NOTICE_TEXT} Basic controls still work.`);
  return (
    <>
      <Notice
        icon={MonitorSmartphone}
        label={HTTP_NOTICE_TEXT}
        onPress={() => setIsExplained(true)}
      />
      {isExplained && (
        <Dialog
          title="Basic controls only"
          message="The receiver gives full control to one app at a time, and something else has it now, such as a home automation system or an earlier connection."
          onClose={closeDialog}
          footer={<Button label="OK" onPress={closeDialog} style={DIALOG_BUTTON_STYLE} />}
        >
          <Text color="textSecondary">
            Power, volume, inputs, sound modes, zones and scenes still work. Sound settings and the
            sleep timer come back as soon as the receiver is free.
          </Text>
        </Dialog>
      )}
    </>
  );
}

function PlayingZonesNotice(): ReactElement | null {
  const zoneNames = usePlayingZoneNames();
  if (zoneNames.length === 0) return null;
  const label = `${zoneNames.join(' and ')} ${zoneNames.length === 1 ? 'is' : 'are'} playing`;
  return <Notice icon={Speaker} label={label} onPress={() => router.navigate('/zones')} />;
}

/** Keeps its height while it is empty. */
export function NoticeRow(): ReactElement {
  const isConnected = useIsConnected();
  const isHttpControl = useIsHttpControl();
  return (
    <View style={styles.row}>
      {isHttpControl && <HttpControlNotice />}
      {isConnected && <PlayingZonesNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: sizes.minTarget,
  },
  notice: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
  text: { flexShrink: 1 },
});
