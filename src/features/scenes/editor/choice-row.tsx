import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { ActionMenu } from '../../../components/action-menu';
import { ListRow } from '../../../components/list-row';

export const LEAVE_AS_IS_LABEL = 'Leave as is';

interface ChoiceRowProps<Value> {
  title: string;
  /** The label of the null value, which comes before `options`. */
  nullLabel: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  /** Shown when `value` is not among `options`. */
  unlistedLabel: string;
  onChange: (value: Value | null) => void;
}

/** A row that opens a list of choices. */
export function ChoiceRow<Value>(props: ChoiceRowProps<Value>): ReactElement {
  const { title, nullLabel, options, value, unlistedLabel, onChange } = props;
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const choices = [{ value: null, label: nullLabel }, ...options];
  return (
    <>
      <ListRow
        title={title}
        value={choices.find((choice) => choice.value === value)?.label ?? unlistedLabel}
        onPress={() => {
          Keyboard.dismiss();
          setIsMenuVisible(true);
        }}
      />
      <ActionMenu
        isVisible={isMenuVisible}
        title={title}
        items={choices.map((choice) => ({
          label: choice.label,
          isChecked: choice.value === value,
          onPress: () => onChange(choice.value),
        }))}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
