import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';
import { IconButton } from './icon-button';

interface PowerButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  label?: string;
  isDisabled?: boolean;
}

export function PowerButton({
  isOn,
  onChange,
  label = 'Power',
  isDisabled = false,
}: PowerButtonProps): ReactElement {
  return (
    <IconButton
      icon={Power}
      label={label}
      role="switch"
      variant={isOn && !isDisabled ? 'primary' : 'filled'}
      size={48}
      iconSize={23}
      isSelected={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
    />
  );
}
