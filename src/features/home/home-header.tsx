import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { PressableBase } from '../../components/pressable-base';
import { Text } from '../../components/text';
import type { ClientState } from '../../receiver/client-state';
import type { ColorName } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { getReceiverCaption } from '../receivers/receiver-caption';
import { useClientState } from '../runtime/use-client-state';
import { useReceiver } from '../runtime/use-stored';
import { ZonePowerButton } from '../zones/zone-power-button';
import { HEADER_HEIGHT } from './home-layout';

const STATUS_DOT_SIZE = 7;
/** The header does not scroll, so it scales less than the content below it. */
const MAX_FONT_SCALE = 1.4;

const STATUSES = {
  connecting: { color: 'track', text: 'Connecting…' },
  disconnected: { color: 'danger', text: 'Not connected' },
  standby: { color: 'textSecondary', text: 'In standby' },
  limited: { color: 'accentText', text: 'Basic controls only' },
  connected: { color: 'success', text: 'Connected' },
} satisfies Record<string, { color: ColorName; text: string }>;

function getStatus({ connection, displayed }: ClientState): keyof typeof STATUSES {
  if (connection.status === 'idle' || connection.status === 'connecting') return 'connecting';
  if (connection.status !== 'connected') return 'disconnected';
  if (displayed.zones.main.power === false) return 'standby';
  return connection.transport === 'http' ? 'limited' : 'connected';
}

function ReceiverTitle(): ReactElement {
  const { colors } = useTheme();
  const name = useReceiver((receiver) => receiver.name);
  const caption = useReceiver(getReceiverCaption);
  const status = useClientState(getStatus);
  const { color, text } = STATUSES[status];
  const isConnecting = status === 'connecting';
  return (
    <PressableBase
      label={isConnecting ? `${name} ${text}` : `${name} ${caption}, ${text}`}
      accessibilityHint="Switches to another receiver"
      onPress={() => router.navigate('/sheets/receivers')}
      style={styles.title}
    >
      <View style={styles.line}>
        <Text
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}
        >
          {name}
        </Text>
        <Icon icon={ChevronDown} size={18} color="textSecondary" />
      </View>
      <View style={styles.line}>
        <View style={[styles.statusDot, { backgroundColor: colors[color] }]} />
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}
        >
          {isConnecting ? text : caption}
        </Text>
      </View>
    </PressableBase>
  );
}

export function HomeHeader(): ReactElement {
  const isDemo = useReceiver((receiver) => receiver.mode === 'demo');
  return (
    <View style={styles.header}>
      <ReceiverTitle />
      {isDemo && (
        <IconButton
          icon={FlaskConical}
          label="Demo controls"
          size={48}
          onPress={() => router.navigate('/sheets/demo-panel')}
        />
      )}
      <ZonePowerButton zone="main" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: HEADER_HEIGHT,
  },
  title: { flex: 1, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
  text: { flexShrink: 1 },
  statusDot: { width: STATUS_DOT_SIZE, height: STATUS_DOT_SIZE, borderRadius: radii.round },
});
