import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { StatusView } from '../../components/status-view';
import { Text } from '../../components/text';
import { useToast } from '../../components/toast';
import type { Backup } from '../../storage/backup/backup-schema';
import { importBackup } from '../../storage/backup/import-backup';
import { listReceivers } from '../../storage/receivers';
import { spacing } from '../../theme/metrics';
import { useRuntime } from '../runtime/runtime-context';
import { useStored } from '../runtime/use-stored';
import { leaveScreen } from '../shell/leave-screen';
import { ImportPreviewDialog } from './import-preview-dialog';
import { NoticeCard } from './notice-card';
import { useBackupFiles } from './use-backup-files';

/** Also removes Setup from the history. */
function openHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}

/** Works without a receiver, so that a new phone can start from a backup. */
export function BackupScreen(): ReactElement {
  const { store, storage } = useRuntime();
  const showToast = useToast();
  const hasReceiver = useStored((appStore) => listReceivers(appStore).length > 0);
  const { state, exportBackup, chooseBackup, closePreview } = useBackupFiles();

  async function applyBackup(backup: Backup): Promise<void> {
    closePreview();
    importBackup(store, backup);
    if (!hasReceiver && backup.receivers.length > 0) openHome();
    // `useRuntimeNotices` reports a failed save.
    if (await storage.flushChanges()) showToast({ message: 'Backup imported.', tone: 'success' });
  }

  const buttons = (
    <View style={styles.buttons}>
      {hasReceiver && (
        <Button
          label="Export a backup"
          icon={Share}
          isLoading={state.status === 'exporting'}
          isDisabled={state.status === 'picking'}
          onPress={exportBackup}
        />
      )}
      <Button
        label="Import a backup"
        variant={hasReceiver ? 'secondary' : 'primary'}
        icon={FolderOpen}
        isLoading={state.status === 'picking'}
        isDisabled={state.status === 'exporting'}
        onPress={chooseBackup}
      />
    </View>
  );
  return (
    <Screen
      header={
        <CompactHeader title="Backup" onBack={() => leaveScreen(hasReceiver ? '/' : '/setup')} />
      }
    >
      {hasReceiver ? (
        <StatusView
          icon={Archive}
          title="Take your setup with you"
          message="One file holds your receivers, scenes, sound favorites and settings. Keep it safe, or import it on another phone."
          isCentered
        >
          <Text variant="caption" color="textSecondary" align="center">
            The file includes your receivers’ network addresses.
          </Text>
        </StatusView>
      ) : (
        <StatusView
          icon={ArchiveRestore}
          title="Restore your setup"
          message="On your other phone, open Settings, then Backup, and export the file. You’ll see what it holds before anything is imported."
          isCentered
        />
      )}
      {state.status === 'failed' && (
        <NoticeCard tone="danger" title={state.title} messages={[state.message]} />
      )}
      {buttons}
      {state.status === 'previewing' && (
        <ImportPreviewDialog
          backup={state.backup}
          onImport={() => void applyBackup(state.backup)}
          onClose={closePreview}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.gap } });
