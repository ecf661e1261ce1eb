import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';
import { IconButton } from './icon-button';

interface PowerButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  label?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function PowerButton({
  isOn,
  onChange,
  label = 'Power',
  isBusy,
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
      isBusy={isBusy}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
    />
  );
}
