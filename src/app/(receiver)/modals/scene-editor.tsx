import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SceneEditorScreen } from '../../../features/scenes/editor/scene-editor-screen';

export default function SceneEditorRoute(): ReactElement {
  const params = useLocalSearchParams();
  // A repeated parameter arrives as an array, whose string form names no scene.
  const sceneId = params.sceneId?.toString();
  return (
    <SceneEditorScreen
      key={sceneId}
      sceneId={sceneId}
      isFromPlaying={params.source === 'playing'}
    />
  );
}
