import type { AppStore } from '../app-store';
import { getPreferences } from '../preferences';
import { listReceiverEntries } from '../store-document';
import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION, type Backup } from './backup-schema';

const INDENTATION_WIDTH = 2;

/** The text of the backup file. It holds no tips and nothing that describes the present moment. */
export function createBackup(store: AppStore): string {
  const { nightOverrideEndsAt, ...settings } = getPreferences(store);
  const backup: Backup = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    settings,
    receivers: listReceiverEntries(store).map(
      ({ lastSeenAt, lastKnownState, ...receiver }) => receiver,
    ),
  };
  // `parseBackup` takes an unescaped U+FFFD as evidence of a file saved in another encoding.
  return `${JSON.stringify(backup, null, INDENTATION_WIDTH).replaceAll('\ufffd', '\\ufffd')}\n`;
}
