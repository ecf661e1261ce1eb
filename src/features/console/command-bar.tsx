import ArrowUp from 'lucide-react-native/icons/arrow-up';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/chip';
import { IconButton } from '../../components/icon-button';
import { TextField } from '../../components/text-field';
import { sizes, spacing } from '../../theme/metrics';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useInputs } from '../runtime/use-stored';
import { addToHistory, listSuggestions, normalizeCommand } from './command-input';

const SEND_BUTTON_SIZE = 48;
const MAX_CHIP_WIDTH = 240;

interface CommandBarProps {
  canSend: boolean;
  onSent: () => void;
}

/** A suggestion only fills the field, so that no single tap sends an unlimited volume again. */
export function CommandBar({ canSend, onSent }: CommandBarProps): ReactElement {
  const executeAction = useExecuteAction();
  const [text, setText] = useState('');
  const [history, setHistory] = useState<string[]>([]);
  const inputCodes = useInputs()
    .filter(({ visible }) => visible)
    .map(({ code }) => code);
  const command = normalizeCommand(text);
  const isSendDisabled = !canSend || command === '';

  const sendCommand = async (): Promise<void> => {
    if (isSendDisabled) return;
    const { isSuccess } = await executeAction({ type: 'sendConsoleCommand', text: command });
    if (!isSuccess) return;
    // The user may already have started on the next command.
    setText((currentText) => (currentText === text ? '' : currentText));
    setHistory((currentHistory) => addToHistory(currentHistory, command));
    onSent();
  };

  return (
    <>
      <ScrollView
        // The key scrolls each new list of suggestions back to its first entry.
        key={command}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={styles.suggestions}
        contentContainerStyle={styles.suggestionsContent}
      >
        {listSuggestions(text, history, inputCodes).map((suggestion) => {
          const isRecent = history.includes(suggestion);
          return (
            <Chip
              key={suggestion}
              isCode
              label={suggestion}
              spokenLabel={isRecent ? `${suggestion}, sent earlier` : suggestion}
              icon={isRecent ? History : undefined}
              iconColor="textSecondary"
              onPress={() => setText(suggestion)}
              style={styles.chip}
            />
          );
        })}
      </ScrollView>
      <View style={styles.fieldRow}>
        <TextField
          variant="code"
          label="Command"
          isLabelHidden
          placeholder="Command"
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => void sendCommand()}
          submitBehavior="submit"
          returnKeyType="send"
          keyboardType="ascii-capable"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          disableFullscreenUI
          style={styles.field}
        />
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="primary"
          size={SEND_BUTTON_SIZE}
          isDisabled={isSendDisabled}
          onPress={() => void sendCommand()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the log still when nothing matches.
  suggestions: { flexGrow: 0, minHeight: sizes.minTarget, marginHorizontal: -spacing.xl },
  suggestionsContent: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  chip: { maxWidth: MAX_CHIP_WIDTH },
  fieldRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
});
