import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/button';
import { Dialog, DIALOG_BUTTON_STYLE } from '../../../components/dialog';
import { ListRow } from '../../../components/list-row';
import { getInputName } from '../../../domain/inputs';
import { isInputMissing } from '../../../domain/scene-warnings';
import type { ZoneId } from '../../../domain/zones';
import { listInputChoices } from '../../inputs/input-choices';
import { InputGrid } from '../../inputs/input-grid';
import { useSceneEnvironment } from '../use-scenes';
import { LEAVE_AS_IS_LABEL } from './choice-row';

const NO_INPUTS_MESSAGE = 'The inputs appear here once the receiver is on and connected.';

interface InputRowProps {
  title: string;
  zone: ZoneId;
  inputCode: string | null;
  onSelect: (inputCode: string) => void;
  /** Makes the input optional. */
  onClear?: () => void;
}

export function InputRow({
  title,
  zone,
  inputCode,
  onSelect,
  onClear,
}: InputRowProps): ReactElement {
  const { inputs, hasDbScale } = useSceneEnvironment();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isMissing = inputCode !== null && isInputMissing(inputCode, inputs, hasDbScale);
  const choices = listInputChoices(inputs, zone, isMissing ? null : inputCode);
  const nullLabel = onClear ? LEAVE_AS_IS_LABEL : 'Choose';
  const closeDialog = (): void => setIsDialogVisible(false);

  const footer = (
    <>
      <Button
        variant="secondary"
        label="Cancel"
        onPress={closeDialog}
        style={DIALOG_BUTTON_STYLE}
      />
      {onClear && (
        <Button
          variant="accent"
          label={LEAVE_AS_IS_LABEL}
          onPress={() => {
            closeDialog();
            onClear();
          }}
          style={DIALOG_BUTTON_STYLE}
        />
      )}
    </>
  );
  return (
    <>
      <ListRow
        title={title}
        subtitle={isMissing ? 'No longer on the receiver' : undefined}
        value={inputCode === null ? nullLabel : getInputName(inputs, inputCode)}
        onPress={() => {
          Keyboard.dismiss();
          setIsDialogVisible(true);
        }}
      />
      {isDialogVisible && (
        <Dialog
          placement="bottom"
          title={title}
          message={choices.length === 0 ? NO_INPUTS_MESSAGE : undefined}
          onClose={closeDialog}
          footer={footer}
        >
          <InputGrid
            inputs={choices}
            selectedCode={inputCode}
            onSelect={(code) => {
              closeDialog();
              onSelect(code);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
