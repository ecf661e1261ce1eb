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
/** Two lines fit the row's height. */
const MAX_FONT_SCALE = 1.25;

interface NoticeProps extends LabeledAction {
  icon: LucideIcon;
  /** A second line. */
  detail?: string;
}

function Notice({ icon, label, detail, onPress }: NoticeProps): ReactElement {
  const textProps = {
    variant: 'caption',
    numberOfLines: detail === undefined ? 2 : 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <PressableBase
      label={detail === undefined ? label : `${label} ${detail}`}
      onPress={onPress}
      style={styles.notice}
    >
      <Icon icon={icon} size={16} color="accentText" />
      <View style={styles.texts}>
        <Text {...textProps} color="accentText">
          {label}
        </Text>
        {detail !== undefined && (
          <Text {...textProps} color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} size={14} color="accentText" />
    </PressableBase>
  );
}

function HttpControlNotice({ detail }: Pick<NoticeProps, 'detail'>): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = (): void => setIsDialogVisible(false);
  useAnnouncement(`${HTTP_NOTICE_TEXT} Basic controls still work.`);
  return (
    <>
      <Notice
        icon={MonitorSmartphone}
        label={HTTP_NOTICE_TEXT}
        detail={detail}
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && (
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

function usePlayingZonesText(): string | undefined {
  const isConnected = useIsConnected();
  const zoneNames = usePlayingZoneNames();
  if (!isConnected || zoneNames.length === 0) return undefined;
  return `${zoneNames.join(' and ')} ${zoneNames.length === 1 ? 'is' : 'are'} playing`;
}

/** Has room for one notice. Unless `isCollapsible`, it keeps its height while it is empty. */
export function NoticeRow({ isCollapsible = false }: { isCollapsible?: boolean }): ReactElement {
  const isHttpControl = useIsHttpControl();
  const playingZonesText = usePlayingZonesText();
  return (
    <View style={[styles.row, !isCollapsible && styles.reservedRow]}>
      {isHttpControl && <HttpControlNotice detail={playingZonesText} />}
      {!isHttpControl && playingZonesText !== undefined && (
        <Notice icon={Speaker} label={playingZonesText} onPress={() => router.navigate('/zones')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
  },
  reservedRow: { minHeight: sizes.minTarget },
  notice: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
  texts: { flexShrink: 1 },
});
