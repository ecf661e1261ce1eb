import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { isNameWithinLength } from '../domain/name-length';
import { Button } from './button';
import { Dialog, DIALOG_BUTTON_STYLE } from './dialog';
import { TextField } from './text-field';

interface PromptProps {
  title: string;
  message?: string;
  /** The field's label. */
  label: string;
  initialValue?: string;
  maxLength?: number;
  /** Receives trimmed, non-empty text and returns the message to show, if any. */
  getError?: (text: string) => string | undefined;
  inputProps?: Pick<TextInputProps, 'placeholder' | 'inputMode' | 'autoCapitalize' | 'autoCorrect'>;
  /** Receives trimmed text. */
  onSubmit: (text: string) => void;
  onCancel: () => void;
}

function Prompt({
  title,
  message,
  label,
  initialValue = '',
  maxLength,
  getError,
  inputProps,
  onSubmit,
  onCancel,
}: PromptProps): ReactElement {
  const [text, setText] = useState(initialValue);
  const trimmedText = text.trim();

  function validateText(): string | undefined {
    if (trimmedText === '') return undefined;
    if (maxLength !== undefined && !isNameWithinLength(trimmedText, maxLength)) {
      return `Use ${maxLength} characters or fewer.`;
    }
    return getError?.(trimmedText);
  }

  const error = validateText();
  const canSubmit = trimmedText !== '' && error === undefined;

  function submitText(): void {
    if (canSubmit) onSubmit(trimmedText);
  }

  return (
    <Dialog
      title={title}
      message={message}
      onClose={onCancel}
      shouldCloseOnBackdrop={text === initialValue}
      footer={
        <>
          <Button
            variant="secondary"
            label="Cancel"
            onPress={onCancel}
            style={DIALOG_BUTTON_STYLE}
          />
          <Button
            label="Save"
            isDisabled={!canSubmit}
            onPress={submitText}
            style={DIALOG_BUTTON_STYLE}
          />
        </>
      }
    >
      <TextField
        {...inputProps}
        label={label}
        value={text}
        error={error}
        counterLimit={maxLength}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}

/** Asks for one line of text. Each opening starts from `initialValue`. */
export function PromptDialog({
  isVisible,
  ...promptProps
}: PromptProps & { isVisible: boolean }): ReactElement | null {
  return isVisible ? <Prompt {...promptProps} /> : null;
}
