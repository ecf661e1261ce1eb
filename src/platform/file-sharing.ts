import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing, PickedFile, TextFile } from '../domain/services';

/** The file stays in the cache: on Android the receiving app reads it after the sheet closes. */
async function shareFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Accepts any type, because mail and chat apps often save a file under a generic one. */
async function pickFile(maxByteCount: number): Promise<PickedFile> {
  // The native side takes only an array; the library reports its error for a string as a cancel.
  const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (file === null) return { status: 'cancelled' };
  if (file.size > maxByteCount) return { status: 'tooLarge' };
  return { status: 'picked', text: await file.text() };
}

export function createFileSharing(): FileSharing {
  return { shareFile, pickFile };
}
