import Pencil from 'lucide-react-native/icons/pencil';
import Save from 'lucide-react-native/icons/save';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenu } from '../../components/action-menu';
import { Button } from '../../components/button';
import { PromptDialog } from '../../components/prompt-dialog';
import { Text } from '../../components/text';
import { useToast } from '../../components/toast';
import { getNameKey } from '../../domain/name-matching';
import {
  MAX_FAVORITE_NAME_LENGTH,
  SOUND_FAVORITE_SLOTS,
  type SoundFavorite,
} from '../../domain/sound-favorite';
import { captureSoundSnapshot } from '../../domain/sound-snapshot';
import { renameSoundFavorite, saveSoundFavorite } from '../../storage/sound-favorites';
import { sizes, spacing } from '../../theme/metrics';
import { useRuntime, useSession } from '../runtime/runtime-context';
import { FavoriteChip, SaveFavoriteChip } from './favorite-chip';
import { useSoundFavorites } from './use-sound-favorites';
import { useCanCaptureSound } from './use-sound-status';

type OpenDialog =
  | { kind: 'list' }
  | { kind: 'save'; slot: number }
  | { kind: 'actions' | 'rename'; favorite: SoundFavorite };

export function SoundFavorites(): ReactElement {
  const { store } = useRuntime();
  const { client, record } = useSession();
  const showToast = useToast();
  const favorites = useSoundFavorites();
  const canCaptureSound = useCanCaptureSound();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setDialog(null);
  const freeSlot = SOUND_FAVORITE_SLOTS.find((slot) =>
    favorites.every((favorite) => favorite.slot !== slot),
  );

  function saveCurrentSound(slot: number, name: string): void {
    const snapshot = captureSoundSnapshot(client.getState().confirmed);
    saveSoundFavorite(store, { ...snapshot, receiverId: record.id, slot, name });
  }

  function overwriteFavorite(favorite: SoundFavorite): void {
    saveCurrentSound(favorite.slot, favorite.name);
    showToast({
      message: `“${favorite.name}” now holds the current sound.`,
      action: { label: 'Undo', onPress: () => saveSoundFavorite(store, favorite) },
    });
  }

  function renderNamePrompt(
    slot: number,
    texts: { title: string; message?: string; initialValue: string },
    onSubmit: (name: string) => void,
  ): ReactElement {
    const isDuplicateName = (name: string): boolean =>
      favorites.some((other) => other.slot !== slot && getNameKey(other.name) === getNameKey(name));
    return (
      <PromptDialog
        {...texts}
        isVisible
        label="Name"
        maxLength={MAX_FAVORITE_NAME_LENGTH}
        getError={(name) => (isDuplicateName(name) ? 'Another favorite has this name.' : undefined)}
        onSubmit={(name) => {
          onSubmit(name);
          closeDialog();
        }}
        onCancel={closeDialog}
      />
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
          Favorites
        </Text>
        {favorites.length > 0 && (
          <Button
            variant="text"
            size="small"
            label="Edit"
            spokenLabel="Edit favorites"
            onPress={() => setDialog({ kind: 'list' })}
          />
        )}
      </View>
      <View style={styles.chips}>
        {favorites.map((favorite) => (
          <FavoriteChip
            key={favorite.slot}
            favorite={favorite}
            onLongPress={() => setDialog({ kind: 'actions', favorite })}
          />
        ))}
        {freeSlot !== undefined && (
          <SaveFavoriteChip
            isCompact={favorites.length > 0}
            onPress={() => setDialog({ kind: 'save', slot: freeSlot })}
          />
        )}
      </View>
      <ActionMenu
        isVisible={dialog?.kind === 'list'}
        title="Edit a favorite"
        items={favorites.map((favorite) => ({
          label: favorite.name,
          icon: Star,
          onPress: () => setDialog({ kind: 'actions', favorite }),
        }))}
        onClose={closeDialog}
      />
      {dialog?.kind === 'actions' && (
        <ActionMenu
          isVisible
          title={dialog.favorite.name}
          items={[
            {
              label: 'Replace with the current sound',
              icon: Save,
              isDisabled: !canCaptureSound,
              onPress: () => overwriteFavorite(dialog.favorite),
            },
            {
              label: 'Rename',
              icon: Pencil,
              onPress: () => setDialog({ kind: 'rename', favorite: dialog.favorite }),
            },
          ]}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'save' &&
        renderNamePrompt(
          dialog.slot,
          {
            title: 'Save this sound',
            message:
              'Keeps the sound mode, room correction, tone and channel levels, but not the volume or input.',
            initialValue: `Sound ${dialog.slot}`,
          },
          (name) => saveCurrentSound(dialog.slot, name),
        )}
      {dialog?.kind === 'rename' &&
        renderNamePrompt(
          dialog.favorite.slot,
          { title: 'Rename favorite', initialValue: dialog.favorite.name },
          (name) => renameSoundFavorite(store, record.id, dialog.favorite.slot, name),
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.minTarget },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  title: { flex: 1, paddingHorizontal: spacing.xs },
});
