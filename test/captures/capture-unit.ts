import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** The recordings of one physical receiver. */
export interface CaptureUnit {
  name: string;
  /** Text by file name. */
  files: Record<string, string>;
}

const EDITED_FILE_PATTERN = /hand-(edited|made)/i;

function listEntries(directory: string, kind: 'isFile' | 'isDirectory'): string[] {
  return readdirSync(directory)
    .filter((name) => !name.startsWith('.') && statSync(path.join(directory, name))[kind]())
    .sort();
}

export function readCaptureUnits(directory: string): CaptureUnit[] {
  if (!existsSync(directory) || !statSync(directory).isDirectory()) {
    throw new Error(`Capture directory ${directory} does not exist or is not a directory`);
  }
  const unitNames = listEntries(directory, 'isDirectory');
  if (unitNames.length === 0) {
    throw new Error(`Capture directory ${directory} is empty: expected one subdirectory per unit`);
  }
  return unitNames.map((name) => {
    const unitDirectory = path.join(directory, name);
    const entries = listEntries(unitDirectory, 'isFile').map((fileName) => [
      fileName,
      readFileSync(path.join(unitDirectory, fileName), 'utf8').replace(/^\ufeff/, ''),
    ]);
    return { name, files: Object.fromEntries(entries) };
  });
}

/** The matching files that hold wire data. The shortest name, the main recording, is first. */
export function listWireFileNames({ files }: CaptureUnit, pattern: RegExp): string[] {
  return Object.keys(files)
    .filter((fileName) => pattern.test(fileName) && !EDITED_FILE_PATTERN.test(fileName))
    .sort((first, second) => first.length - second.length);
}

export function listWireFiles(unit: CaptureUnit, pattern: RegExp): string[] {
  return listWireFileNames(unit, pattern).map((fileName) => unit.files[fileName]);
}

function parseJsonFile({ files }: CaptureUnit, fileName: string) {
  try {
    return JSON.parse(files[fileName]);
  } catch (error) {
    throw new Error(`${fileName} is not valid JSON: ${(error as Error).message}`);
  }
}

export function listJsonFiles(unit: CaptureUnit, pattern: RegExp) {
  return listWireFileNames(unit, pattern).map((fileName) => parseJsonFile(unit, fileName));
}
