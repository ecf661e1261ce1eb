import type { ReactElement } from 'react';
import type { SceneIcon } from '../domain/scene';
import { IconBadge } from './icon-badge';
import { getSceneIconAppearance } from './scene-icons';

interface SceneIconBadgeProps {
  sceneIcon: SceneIcon;
  size?: number;
  isBusy?: boolean;
}

export function SceneIconBadge({
  sceneIcon,
  size = 54,
  isBusy,
}: SceneIconBadgeProps): ReactElement {
  const { icon, color } = getSceneIconAppearance(sceneIcon);
  return <IconBadge icon={icon} color={color} size={size} isBusy={isBusy} />;
}
