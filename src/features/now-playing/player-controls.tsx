import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/text';
import { VolumeFader } from '../../components/volume/volume-fader';
import { VolumeReadout } from '../../components/volume/volume-readout';
import { getZoneName } from '../../domain/zone-names';
import type { ZoneId } from '../../domain/zones';
import { spacing } from '../../theme/metrics';
import { useReceiver } from '../runtime/use-stored';
import { useZoneVolume } from '../runtime/use-zone-volume';
import { LiveIndicator } from './live-indicator';
import { getMediaText, isLiveRadio } from './media-description';
import { PlaybackButton, PlayPauseButton } from './playback-buttons';
import { TrackProgress } from './track-progress';
import type { Playback } from './use-playback';

const PLAY_BUTTON_SIZE = 76;
const COMPACT_PLAY_BUTTON_SIZE = 60;
const SKIP_BUTTON_SIZE = 60;
const ICON_SIZE = 30;
/** Fits "−27.5 dB", so that the fader keeps its width during a drag. */
const READOUT_MIN_WIDTH = 64;

function ZoneVolume({ zone }: { zone: ZoneId }): ReactElement {
  const volume = useZoneVolume(zone);
  const zoneName = useReceiver((receiver) => getZoneName(receiver, zone));
  return (
    <View style={styles.volume}>
      <VolumeFader {...volume} label={`${zoneName} volume`} style={styles.fader} />
      <View style={styles.readout}>
        <VolumeReadout {...volume} size="small" />
      </View>
    </View>
  );
}

/** Text over the backdrop's upper part has the primary color; see `ART_OPACITIES`. */
export function PlayerControls({
  media,
  zone,
  inputName,
  isCompact,
}: Playback & { isCompact: boolean }): ReactElement {
  const { title, details } = getMediaText(media, inputName);
  const lineCount = isCompact ? 1 : 2;
  const skipProps = { media, size: SKIP_BUTTON_SIZE, iconSize: ICON_SIZE };
  return (
    <View style={{ gap: isCompact ? spacing.sm : spacing.lg }}>
      <View accessible style={styles.texts}>
        <Text variant="heading" numberOfLines={lineCount}>
          {title}
        </Text>
        {details.length > 0 && <Text numberOfLines={lineCount}>{details.join(' · ')}</Text>}
      </View>
      {media.hasProgress && <TrackProgress />}
      {isLiveRadio(media) && <LiveIndicator />}
      <View style={styles.transport}>
        <View style={styles.skipSlot}>
          <PlaybackButton {...skipProps} command="previous" />
        </View>
        <PlayPauseButton
          media={media}
          variant="inverse"
          size={isCompact ? COMPACT_PLAY_BUTTON_SIZE : PLAY_BUTTON_SIZE}
          iconSize={ICON_SIZE}
        />
        <View style={styles.skipSlot}>
          <PlaybackButton {...skipProps} command="next" />
        </View>
      </View>
      <ZoneVolume zone={zone} />
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xxs },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxxl,
    paddingBottom: spacing.sm,
  },
  skipSlot: { width: SKIP_BUTTON_SIZE },
  volume: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fader: { flex: 1 },
  readout: { minWidth: READOUT_MIN_WIDTH, alignItems: 'flex-end' },
});
