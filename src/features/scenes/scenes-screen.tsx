import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { LargeHeader } from '../../components/screen-header';
import { ConnectionBanner } from '../connection/connection-banner';
import { useSession } from '../runtime/runtime-context';
import { SceneList } from './scene-list';
import { SortableSceneList } from './sortable-scene-list';
import { StarterScenes } from './starter-scenes';
import { useOpenSceneEditor } from './use-scene-commands';
import { useScenes } from './use-scenes';

function ReceiverScenes(): ReactElement {
  const scenes = useScenes();
  const openEditor = useOpenSceneEditor();
  const [isEditing, setIsEditing] = useState(false);
  const hasScenes = scenes.length > 0;
  if (isEditing && !hasScenes) setIsEditing(false);
  const List = isEditing ? SortableSceneList : SceneList;

  const header = (
    <LargeHeader title="Scenes">
      {hasScenes && (
        <Button
          variant="text"
          size="small"
          label={isEditing ? 'Done' : 'Edit'}
          onPress={() => setIsEditing(!isEditing)}
        />
      )}
      <IconButton
        icon={Plus}
        label="New scene"
        variant="primary"
        size={48}
        onPress={() => openEditor()}
      />
    </LargeHeader>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <ConnectionBanner />
      {hasScenes ? <List scenes={scenes} /> : <StarterScenes />}
    </Screen>
  );
}

/** The key ends Edit mode and resets the scroll offset when the receiver changes. */
export function ScenesScreen(): ReactElement {
  return <ReceiverScenes key={useSession().record.id} />;
}
