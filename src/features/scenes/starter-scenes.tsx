import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '../../components/button';
import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { SceneIconBadge } from '../../components/scene-icon-badge';
import { StatusView } from '../../components/status-view';
import { createStarterScenes } from '../../domain/scene-drafts';
import { formatSceneDetails } from '../../domain/scene-summary';
import { runTransaction } from '../../storage/app-store';
import { addScene } from '../../storage/scenes';
import { useSession } from '../runtime/runtime-context';
import { useInputs, useReceiver, useVolumeUnit } from '../runtime/use-stored';
import { insertNoBreakSpaces } from './line-breaks';
import { SavePlayingButton } from './save-playing-button';
import { sceneListStyles } from './scene-list';
import { useOpenSceneEditor } from './use-scene-commands';

/** The Scenes tab of a receiver that has no scene. */
export function StarterScenes(): ReactElement {
  const { record } = useSession();
  const openEditor = useOpenSceneEditor();
  const inputs = useInputs();
  const unit = useVolumeUnit();
  const starterScenes = useReceiver((receiver) => createStarterScenes(receiver, inputs));

  function addStarterScenes(): void {
    runTransaction(record.store, () =>
      starterScenes.forEach((fields) => addScene(record.store, record.id, fields)),
    );
  }

  return (
    <ScrollView style={sceneListStyles.list} contentContainerStyle={sceneListStyles.content}>
      <StatusView
        isCompact
        icon={Clapperboard}
        title="One tap sets everything"
        message="A scene turns the receiver on and sets the input, volume and sound."
      />
      {starterScenes.length === 0 ? (
        <Button label="Create a scene" onPress={() => openEditor()} />
      ) : (
        <>
          <ListSection>
            {starterScenes.map((scene) => (
              <ListRow
                key={scene.inputCode}
                title={scene.name}
                isTitleStrong
                subtitle={insertNoBreakSpaces(formatSceneDetails(scene, inputs, unit, null))}
                leading={<SceneIconBadge sceneIcon={scene.icon} size={38} />}
              />
            ))}
          </ListSection>
          <Button
            label={starterScenes.length === 1 ? 'Add this scene' : 'Add these scenes'}
            onPress={addStarterScenes}
          />
        </>
      )}
      <SavePlayingButton />
    </ScrollView>
  );
}
