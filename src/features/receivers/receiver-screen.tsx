import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Network from 'lucide-react-native/icons/network';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { PromptDialog } from '../../components/prompt-dialog';
import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { MAX_RECEIVER_NAME_LENGTH, type Receiver } from '../../domain/receiver';
import { setDefaultReceiver, updateReceiver } from '../../storage/receivers';
import { spacing } from '../../theme/metrics';
import { useRuntime } from '../runtime/runtime-context';
import { usePreference } from '../runtime/use-stored';
import { ReceiverFactsSection } from './receiver-facts-section';
import { RemoveReceiverSection } from './remove-receiver-section';

export function ReceiverScreen({ receiver }: { receiver: Receiver }): ReactElement {
  const { id, name, host, mode } = receiver;
  const { store } = useRuntime();
  const isDefault = usePreference('defaultReceiverId') === id;
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Screen
      header={<CompactHeader title={name} onBack={router.back} />}
      contentStyle={styles.content}
    >
      <ListSection footer="The app opens with the default receiver, and widgets and shortcuts control it.">
        <ListRow icon={Pencil} title="Name" value={name} onPress={() => setIsRenaming(true)} />
        {mode === 'demo' ? (
          <ListRow
            icon={FlaskConical}
            title="Demo controls"
            subtitle="Its knob, inputs and power cord"
            onPress={() => router.navigate('/sheets/demo-panel')}
          />
        ) : (
          <ListRow
            icon={Network}
            title="IP address"
            value={host}
            onPress={() => router.navigate(`/receivers/${encodeURIComponent(id)}/address`)}
          />
        )}
        {isDefault ? (
          <ListRow icon={Star} title="Default receiver" value="Yes" />
        ) : (
          <ListRow
            icon={Star}
            title="Set as default"
            tone="accent"
            onPress={() => setDefaultReceiver(store, id)}
          />
        )}
      </ListSection>
      <ReceiverFactsSection receiver={receiver} />
      <RemoveReceiverSection receiver={receiver} />
      <PromptDialog
        isVisible={isRenaming}
        title="Rename receiver"
        label="Name"
        initialValue={name}
        maxLength={MAX_RECEIVER_NAME_LENGTH}
        inputProps={{ autoCapitalize: 'words' }}
        onSubmit={(newName) => {
          updateReceiver(store, id, { name: newName });
          setIsRenaming(false);
        }}
        onCancel={() => setIsRenaming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingTop: spacing.sm } });
