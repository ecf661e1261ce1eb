import type { ReactElement } from 'react';

import type { SceneFields } from '../../../domain/scene';
import { getSoundModeCommandLabel } from '../../../domain/sound-modes';
import { useReceiver } from '../../runtime/use-stored';
import { useSceneEnvironment } from '../use-scenes';
import { ChoiceRow, LEAVE_AS_IS_LABEL } from './choice-row';

interface SoundRowsProps {
  fields: SceneFields;
  onChange: (patch: Partial<SceneFields>) => void;
}

/** A row without choices still appears while the scene has a value, so that it can be cleared. */
export function SoundRows({ fields, onChange }: SoundRowsProps): ReactElement {
  const commands = useReceiver((receiver) => receiver.capabilities.soundModeCommands);
  const { favorites } = useSceneEnvironment();
  const hasFavorite = fields.soundFavoriteSlot !== null;
  return (
    <>
      {(commands.length > 0 || fields.soundMode !== null) && (
        <ChoiceRow
          title="Sound mode"
          nullLabel={hasFavorite ? 'Same as favorite' : LEAVE_AS_IS_LABEL}
          options={commands.map((value) => ({ value, label: getSoundModeCommandLabel(value) }))}
          value={fields.soundMode}
          unlistedLabel={getSoundModeCommandLabel(fields.soundMode ?? '')}
          onChange={(soundMode) => onChange({ soundMode })}
        />
      )}
      {(favorites.length > 0 || hasFavorite) && (
        <ChoiceRow
          title="Sound favorite"
          nullLabel="None"
          options={favorites.map(({ slot, name }) => ({ value: slot, label: name }))}
          value={fields.soundFavoriteSlot}
          unlistedLabel="Empty"
          onChange={(soundFavoriteSlot) => onChange({ soundFavoriteSlot })}
        />
      )}
    </>
  );
}
