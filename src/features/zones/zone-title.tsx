import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { PressableBase } from '../../components/pressable-base';
import { PromptDialog } from '../../components/prompt-dialog';
import { Text } from '../../components/text';
import { MAX_RECEIVER_NAME_LENGTH } from '../../domain/receiver';
import { getDefaultZoneName } from '../../domain/zone-names';
import { ZONE_LABELS, type ZoneId } from '../../domain/zones';
import { spacing } from '../../theme/metrics';
import { useSession } from '../runtime/runtime-context';

interface ZoneTitleProps {
  zone: ZoneId;
  name: string;
  statusText: string | null;
}

/** A zone's name and status. A press renames the zone, which needs no connection. */
export function ZoneTitle({ zone, name, statusText }: ZoneTitleProps): ReactElement {
  const { record } = useSession();
  const [isRenaming, setIsRenaming] = useState(false);
  const zoneLabel = ZONE_LABELS[zone];
  const caption = [name !== zoneLabel && zoneLabel, statusText].filter(Boolean).join(' · ');

  /** The default name is stored as null, so that the main zone follows a renamed receiver. */
  function saveName(newName: string): void {
    const receiver = record.getReceiver();
    const storedName = newName === getDefaultZoneName(receiver, zone) ? null : newName;
    record.updateReceiver({ zoneNames: { ...receiver.zoneNames, [zone]: storedName } });
    setIsRenaming(false);
  }

  return (
    <>
      <PressableBase
        label={[`Rename ${name}`, caption].filter(Boolean).join(', ')}
        onPress={() => setIsRenaming(true)}
        style={styles.title}
      >
        <View style={styles.nameRow}>
          <Text variant="subheading" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Icon icon={Pencil} size={14} color="textSecondary" />
        </View>
        {caption !== '' && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </PressableBase>
      <PromptDialog
        isVisible={isRenaming}
        title={`Name for ${zone === 'main' ? 'the main zone' : zoneLabel}`}
        label="Zone name"
        initialValue={name}
        maxLength={MAX_RECEIVER_NAME_LENGTH}
        inputProps={{ placeholder: 'Kitchen, Patio…', autoCapitalize: 'words' }}
        onSubmit={saveName}
        onCancel={() => setIsRenaming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, justifyContent: 'center' },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
