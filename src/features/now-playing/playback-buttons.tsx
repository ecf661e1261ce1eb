import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '../../components/icon-button';
import type { NowPlayingMedia, PlaybackCommand } from '../../domain/now-playing';
import { useSession } from '../runtime/runtime-context';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useSelectedState } from '../runtime/use-observable';
import { isLiveRadio } from './media-description';

const BUTTONS: Record<PlaybackCommand, { icon: LucideIcon; label: string }> = {
  play: { icon: Play, label: 'Play' },
  pause: { icon: Pause, label: 'Pause' },
  stop: { icon: Square, label: 'Stop' },
  next: { icon: SkipForward, label: 'Next track' },
  previous: { icon: SkipBack, label: 'Previous track' },
};

interface ButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'variant' | 'size' | 'iconSize'
> {
  media: NowPlayingMedia;
}

/** Renders nothing if the source lacks `command`. */
export function PlaybackButton({
  media,
  command,
  variant = 'plain',
  ...sizeProps
}: ButtonProps & { command: PlaybackCommand }): ReactElement | null {
  const executeAction = useExecuteAction();
  if (!media.supportedCommands.includes(command)) return null;
  return (
    <IconButton
      {...BUTTONS[command]}
      {...sizeProps}
      variant={variant}
      isIconFilled
      onPress={() => void executeAction({ type: 'controlPlayback', command })}
    />
  );
}

/** Offers Stop where the source cannot pause. */
export function PlayPauseButton(props: ButtonProps): ReactElement {
  const isPlaying = useSelectedState(useSession().heos, (state) => state.playState === 'play');
  const pauseOrStopCommand = isLiveRadio(props.media) ? 'stop' : 'pause';
  return <PlaybackButton {...props} command={isPlaying ? pauseOrStopCommand : 'play'} />;
}
