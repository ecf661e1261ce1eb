import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/banner';
import { PressableCard } from '../../components/card';
import { Grid } from '../../components/grid';
import { Icon } from '../../components/icon';
import { getInputIcon } from '../../components/input-icons';
import { Text } from '../../components/text';
import { useIsNarrowWindow } from '../../components/use-is-narrow-window';
import { getInputName } from '../../domain/inputs';
import type { ReceiverState } from '../../domain/receiver-state';
import { formatSoundMode } from '../../domain/sound-modes';
import { sizes, spacing } from '../../theme/metrics';
import { ConnectionBanner, useHasConnectionFailed } from '../connection/connection-banner';
import { useClientState, useDisplayedState, useIsConnected } from '../runtime/use-client-state';
import { useInputs, useReceiver } from '../runtime/use-stored';
import { ReplaceableRow } from './replaceable-row';

const UNKNOWN_VALUE = 'Choose';
/** A longer value gets a smaller font and a second line, which still fit `sizes.tile`. */
const MAX_SINGLE_LINE_LENGTH = 13;

interface SourceTileProps {
  icon: LucideIcon;
  caption: string;
  value: string;
  href: Href;
}

function SourceTile({ icon, caption, value, href }: SourceTileProps): ReactElement {
  const isConnected = useIsConnected();
  const hasIcon = !useIsNarrowWindow();
  const isLong = value.length > MAX_SINGLE_LINE_LENGTH;
  return (
    <PressableCard
      label={`${caption} ${value}`}
      isDisabled={!isConnected}
      onPress={() => router.navigate(href)}
      style={styles.tile}
    >
      {hasIcon && <Icon icon={icon} color={isConnected ? 'accentText' : 'textSecondary'} />}
      <View style={styles.texts}>
        <Text variant="footnote" color="textSecondary" numberOfLines={1}>
          {caption}
        </Text>
        <Text variant={isLong ? 'captionStrong' : 'bodyStrong'} numberOfLines={isLong ? 2 : 1}>
          {value}
        </Text>
      </View>
    </PressableCard>
  );
}

function InputTile(): ReactElement {
  const inputs = useInputs();
  const code = useDisplayedState((state) => state.zones.main.inputCode);
  const name = code === null ? UNKNOWN_VALUE : getInputName(inputs, code);
  return (
    <SourceTile
      icon={getInputIcon(name, code ?? '')}
      caption="Input"
      value={name}
      href="/sheets/inputs?zone=main"
    />
  );
}

function getSoundModeName({ soundMode, isAllZoneStereo }: ReceiverState): string {
  if (isAllZoneStereo) return 'All Zone Stereo';
  return soundMode === null ? UNKNOWN_VALUE : formatSoundMode(soundMode);
}

function SoundModeTile(): ReactElement {
  const name = useDisplayedState(getSoundModeName);
  return (
    <SourceTile icon={AudioLines} caption="Sound mode" value={name} href="/sheets/sound-modes" />
  );
}

function useStatusBanner(): ReactElement | null {
  const hasConnectionFailed = useHasConnectionFailed();
  const isTurningOn = useClientState((state) => state.isTurningOn);
  if (hasConnectionFailed) return <ConnectionBanner />;
  if (!isTurningOn) return null;
  return <Banner isBusy tone="info" title="Turning on…" message="This takes a few seconds" />;
}

/** The input and sound mode tiles, or the banner that says why they cannot be used. */
export function SourceRow(): ReactElement {
  const hasInput = useReceiver(({ capabilities }) => capabilities.hasInputSelection);
  const hasSoundMode = useReceiver(({ capabilities }) => capabilities.soundModeCommands.length > 0);
  return (
    <ReplaceableRow minHeight={sizes.tile} replacement={useStatusBanner()}>
      <Grid columnCount={hasInput && hasSoundMode ? 2 : 1}>
        {hasInput && <InputTile />}
        {hasSoundMode && <SoundModeTile />}
      </Grid>
    </ReplaceableRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: sizes.tile,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg - spacing.xxs,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1 },
});
