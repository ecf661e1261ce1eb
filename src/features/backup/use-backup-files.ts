import { useState } from 'react';

import type { FileSharing } from '../../domain/services';
import type { Backup } from '../../storage/backup/backup-schema';
import { createBackup } from '../../storage/backup/create-backup';
import {
  MAX_BACKUP_BYTE_COUNT,
  OVERSIZED_BACKUP_MESSAGE,
  parseBackup,
} from '../../storage/backup/parse-backup';
import { useRuntime, useServices } from '../runtime/runtime-context';

type BackupState =
  | { status: 'idle' | 'exporting' | 'picking' }
  | { status: 'failed'; title: string; message: string }
  | { status: 'previewing'; backup: Backup };

const IMPORT_FAILURE_TITLE = 'Nothing was imported';

function getBackupFileName(date: Date): string {
  const dateText = [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return `av-remote-backup-${dateText}.json`;
}

async function shareBackup(fileSharing: FileSharing, text: string): Promise<BackupState> {
  try {
    const fileName = getBackupFileName(new Date());
    await fileSharing.shareFile({ fileName, mimeType: 'application/json', text });
    return { status: 'idle' };
  } catch {
    const message = 'Check that this phone has free space, and try again.';
    return { status: 'failed', title: 'The backup couldn’t be shared', message };
  }
}

async function pickBackup(fileSharing: FileSharing): Promise<BackupState> {
  const failure = { status: 'failed', title: IMPORT_FAILURE_TITLE } as const;
  const file = await fileSharing.pickFile(MAX_BACKUP_BYTE_COUNT).catch(() => null);
  if (file === null) {
    return {
      ...failure,
      message: 'This file couldn’t be opened. Save it to this phone and try again.',
    };
  }
  if (file.status === 'cancelled') return { status: 'idle' };
  if (file.status === 'tooLarge') return { ...failure, message: OVERSIZED_BACKUP_MESSAGE };
  const parsed = parseBackup(file.text);
  if ('error' in parsed) return { ...failure, message: parsed.error };
  return { status: 'previewing', backup: parsed.backup };
}

interface BackupFiles {
  state: BackupState;
  exportBackup: () => void;
  chooseBackup: () => void;
  closePreview: () => void;
}

/** Shares and picks backup files. Nothing here changes the store. */
export function useBackupFiles(): BackupFiles {
  const { fileSharing } = useServices();
  const { store } = useRuntime();
  const [state, setState] = useState<BackupState>({ status: 'idle' });
  return {
    state,
    exportBackup: () => {
      setState({ status: 'exporting' });
      void shareBackup(fileSharing, createBackup(store)).then(setState);
    },
    chooseBackup: () => {
      setState({ status: 'picking' });
      void pickBackup(fileSharing).then(setState);
    },
    closePreview: () => setState({ status: 'idle' }),
  };
}
