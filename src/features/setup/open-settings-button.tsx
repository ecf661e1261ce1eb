import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../../components/button';
import { useServices } from '../runtime/runtime-context';

export function OpenSettingsButton({
  variant,
}: Pick<ComponentProps<typeof Button>, 'variant'>): ReactElement {
  const { openSystemSettings } = useServices();
  return (
    <Button variant={variant} label="Open Settings" onPress={() => void openSystemSettings()} />
  );
}
