import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';

import type { ReceiverSession } from '../../../actions/session/receiver-session';
import { Screen } from '../../../components/screen';
import { CompactHeader } from '../../../components/screen-header';
import { StatusView } from '../../../components/status-view';
import type { SceneFields } from '../../../domain/scene';
import { createBlankScene, createSceneFromState } from '../../../domain/scene-drafts';
import { getScene } from '../../../storage/scenes';
import { useSession } from '../../runtime/runtime-context';
import { SceneForm } from './scene-form';

interface SceneEditorProps {
  /** Undefined for a new scene. */
  sceneId: string | undefined;
  /** Whether a new scene starts from the receiver's state. */
  isFromPlaying: boolean;
}

/** Null when `sceneId` names no scene of the session's receiver. */
function getInitialFields(
  { record, client }: ReceiverSession,
  { sceneId, isFromPlaying }: SceneEditorProps,
): SceneFields | null {
  if (sceneId !== undefined) {
    const scene = getScene(record.store, sceneId);
    return scene?.receiverId === record.id ? scene : null;
  }
  return isFromPlaying
    ? createSceneFromState(record.getReceiver(), record.listInputs(), client.getState().displayed)
    : createBlankScene(record.getReceiver(), record.listInputs());
}

function SceneNotFound(): ReactElement {
  const router = useRouter();
  return (
    <Screen header={<CompactHeader backVariant="close" onBack={() => router.back()} />}>
      <StatusView
        isCentered
        icon={SearchX}
        title="Scene not found"
        message="It may have been deleted, or it belongs to another one of your receivers."
        action={{ label: 'Show my scenes', onPress: () => router.dismissTo('/scenes') }}
      />
    </Screen>
  );
}

export function SceneEditorScreen(props: SceneEditorProps): ReactElement {
  const session = useSession();
  const [initialFields] = useState(() => getInitialFields(session, props));
  if (initialFields === null) return <SceneNotFound />;
  return <SceneForm storedSceneId={props.sceneId} initialFields={initialFields} />;
}
