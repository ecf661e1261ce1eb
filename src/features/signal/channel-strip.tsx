import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BASE_SURROUND_CHANNELS } from '../../domain/channels';
import { formatChannelNames } from '../../domain/signal-details';
import { radii, spacing } from '../../theme/metrics';
import { ChannelMark } from './channel-mark';

/** The channels of a 7.1 signal, with those that arrive filled. */
export function ChannelStrip({ inputChannels }: { inputChannels: string[] }): ReactElement {
  const backChannels = inputChannels.includes('SB') ? ['SB'] : ['SBL', 'SBR'];
  return (
    <View
      accessible
      role="img"
      aria-label={`Channels that arrive: ${formatChannelNames(inputChannels)}`}
      style={styles.strip}
    >
      {[...BASE_SURROUND_CHANNELS, ...backChannels].map((channel) => (
        <ChannelMark
          key={channel}
          variant={inputChannels.includes(channel) ? 'active' : 'inactive'}
          label={channel === 'SW' ? 'LFE' : channel}
          style={styles.channel}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xs },
  channel: { flex: 1, height: 30, borderRadius: radii.small - spacing.xs },
});
