import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/button';
import { IconButton } from '../../src/components/icon-button';
import { Text } from '../../src/components/text';
import { spacing } from '../../src/theme/metrics';
import { type Theme, useStyles } from '../../src/theme/theme';
import type { Preview } from '../preview';
import { STORAGE_KEY } from '../stand-ins/browser-persistence';
import { NetworkSection } from './network-section';
import { RequestSection } from './request-section';
import { SystemSection } from './system-section';

const PANEL_WIDTH = 340;

function eraseStoredData(): void {
  localStorage.removeItem(STORAGE_KEY);
  location.assign('/');
}

/** Controls the stand-ins. The closed panel stays mounted, so that its switches keep their state. */
export function DevPanel({ preview }: { preview: Preview }): ReactElement {
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {!isOpen && (
        <IconButton
          icon={Wrench}
          label="Open dev panel"
          variant="plain"
          iconSize={16}
          iconColor="textSecondary"
          style={styles.opener}
          onPress={() => setIsOpen(true)}
        />
      )}
      <ScrollView
        style={[styles.panel, !isOpen && styles.closed]}
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>
          <Text variant="heading">Dev panel</Text>
          <IconButton icon={X} label="Close dev panel" onPress={() => setIsOpen(false)} />
        </View>
        <NetworkSection standIns={preview.standIns} />
        <RequestSection preview={preview} />
        <Button label="Erase stored data" variant="danger" onPress={eraseStoredData} />
        <SystemSection standIns={preview.standIns} />
      </ScrollView>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    opener: { position: 'absolute', top: '40%', right: -spacing.sm },
    panel: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      width: PANEL_WIDTH,
      maxWidth: '100%',
      backgroundColor: colors.background,
      borderLeftWidth: 1,
      borderLeftColor: colors.border,
    },
    closed: { display: 'none' },
    content: { padding: spacing.lg, gap: spacing.md },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  });
