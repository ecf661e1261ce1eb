import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Button, type LabeledAction } from './button';
import { Dialog, DIALOG_BUTTON_STYLE } from './dialog';
import { ListRow } from './list-row';
import { ListSection } from './list-section';

export interface MenuItem extends LabeledAction {
  subtitle?: string;
  icon?: LucideIcon;
  /** When defined, the item is a radio button with a check mark. */
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  disabledReason?: string;
}

interface ActionMenuProps {
  isVisible: boolean;
  title: string;
  message?: string;
  items: readonly MenuItem[];
  /** Also called before an item's `onPress`. */
  onClose: () => void;
}

/** A list of actions or choices at the bottom of the window, within reach of the thumb. */
export function ActionMenu({
  isVisible,
  title,
  message,
  items,
  onClose,
}: ActionMenuProps): ReactElement | null {
  if (!isVisible) return null;
  return (
    <Dialog
      placement="bottom"
      title={title}
      message={message}
      onClose={onClose}
      footer={
        <Button variant="secondary" label="Cancel" onPress={onClose} style={DIALOG_BUTTON_STYLE} />
      }
    >
      <ListSection isPlain>
        {items.map(({ label, isDestructive, onPress, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            title={label}
            tone={isDestructive ? 'danger' : 'default'}
            hasChevron={false}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListSection>
    </Dialog>
  );
}
