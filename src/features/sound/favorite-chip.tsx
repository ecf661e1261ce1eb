import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getFavoriteSequenceId } from '../../actions/handlers/sound-handlers';
import { Chip } from '../../components/chip';
import type { SoundFavorite } from '../../domain/sound-favorite';
import { isSnapshotInEffect } from '../../domain/sound-snapshot';
import { useSession } from '../runtime/runtime-context';
import { useClientState, useIsConnected } from '../runtime/use-client-state';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useSelectedState } from '../runtime/use-observable';
import { useCanCaptureSound } from './use-sound-status';

/** Below this window width, three chips with icons do not fit on one line. */
const MIN_WIDTH_WITH_ICON = 375;
const SAVE_LABEL = 'Save this sound';

function useHasRoomForIcon(): boolean {
  return useWindowDimensions().width >= MIN_WIDTH_WITH_ICON;
}

interface FavoriteChipProps {
  favorite: SoundFavorite;
  onLongPress: () => void;
}

export function FavoriteChip({ favorite, onLongPress }: FavoriteChipProps): ReactElement {
  const { slot, name } = favorite;
  const executeAction = useExecuteAction();
  const isConnected = useIsConnected();
  const hasRoomForIcon = useHasRoomForIcon();
  const isInEffect = useClientState(({ displayed }) => isSnapshotInEffect(favorite, displayed));
  const progress = useSelectedState(useSession().sequenceRunner.progress, (sequence) =>
    sequence?.sequenceId === getFavoriteSequenceId(slot)
      ? sequence.finishedStepCount / sequence.stepCount
      : undefined,
  );
  return (
    <Chip
      label={name}
      icon={hasRoomForIcon ? Star : undefined}
      isSelected={isInEffect && progress === undefined}
      isBusy={progress !== undefined}
      progress={progress}
      isDisabled={!isConnected}
      onPress={() => void executeAction({ type: 'applySoundFavorite', slot })}
      onLongPress={onLongPress}
      style={styles.chip}
    />
  );
}

interface SaveFavoriteChipProps {
  /** Beside other chips, only the label's first word is shown. */
  isCompact: boolean;
  onPress: () => void;
}

export function SaveFavoriteChip({ isCompact, onPress }: SaveFavoriteChipProps): ReactElement {
  const hasRoomForIcon = useHasRoomForIcon();
  const canCaptureSound = useCanCaptureSound();
  return (
    <Chip
      label={isCompact ? 'Save' : SAVE_LABEL}
      spokenLabel={SAVE_LABEL}
      icon={hasRoomForIcon || !isCompact ? Plus : undefined}
      iconColor="accentText"
      isDisabled={!canCaptureSound}
      onPress={onPress}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
