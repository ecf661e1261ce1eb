import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { useClientState } from '../runtime/use-client-state';
import { useOpenSceneEditor } from './use-scene-commands';

export function SavePlayingButton(): ReactElement {
  const openEditor = useOpenSceneEditor();
  const isPlaying = useClientState(
    ({ connection, displayed }) =>
      connection.status === 'connected' && displayed.zones.main.power !== false,
  );
  return (
    <Button
      variant="accent"
      icon={BookmarkPlus}
      label="Save what’s playing as a scene"
      isDisabled={!isPlaying}
      onPress={() => openEditor({ source: 'playing' })}
    />
  );
}
