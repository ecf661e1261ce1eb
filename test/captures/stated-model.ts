import profiles from '../../src/domain/profiles/profiles.json';
import { type CaptureUnit, listJsonFiles } from './capture-unit';
import type { HeosMessage } from './replay-network';
import { findText } from './xml-text';

/** What a unit's files say about it outside its replies. An undefined field is not stated. */
export interface StatedModel {
  name?: string;
  brand?: string;
  zoneCount?: number;
  volumeMaxRaw?: number;
  isCdReceiver?: boolean;
  hasAudyssey?: boolean;
  hasLfc?: boolean;
}

export const BRANDS_BY_CODE: Record<string, string> = { 0: 'Denon', 1: 'Marantz' };

export function getModelKey(modelName: string): string {
  return modelName
    .toUpperCase()
    .replace(/DENON|MARANTZ|[^A-Z0-9]/g, '')
    .replace(/^AVC/, 'AVR');
}

export function isCdReceiverName(modelName: string): boolean {
  return /^(CEOL|RCD|MCR|DRAN)/.test(getModelKey(modelName));
}

export function getExpectedProfileId(modelName: string): string | null {
  const modelKey = getModelKey(modelName);
  return profiles.find(({ models }) => models.map(getModelKey).includes(modelKey))?.id ?? null;
}

export function readHeosMessages(unit: CaptureUnit): HeosMessage[] {
  return listJsonFiles(unit, /^heos-.*\.json$/)
    .flat()
    .filter((message) => message?.heos !== undefined);
}

/** A list of several players does not say which one the unit is. */
export function findHeosModelName(messages: HeosMessage[]): string | undefined {
  const players = messages.find(({ heos }) => heos?.command === 'player/get_players')?.payload;
  return players?.length === 1 ? players[0].model : undefined;
}

/** The header of a description counts even where the rest of the file was edited. */
function readDescriptionHeader({ files }: CaptureUnit): Record<string, string> {
  const [, xml = ''] = Object.entries(files).find(([name]) => name.startsWith('Deviceinfo')) ?? [];
  const entries = ['ModelName', 'BrandCode', 'ProductCategory', 'DeviceZones'].map((field) => [
    field,
    findText(xml, field),
  ]);
  return Object.fromEntries(entries.filter(([, text]) => text !== ''));
}

export function readStatedModel(unit: CaptureUnit): StatedModel {
  const fields = Object.assign(
    {},
    ...listJsonFiles(unit, /^(port23-(queries|command-test).*|reported-fields)\.json$/),
    readDescriptionHeader(unit),
  );
  const mdnsNames = listJsonFiles(unit, /^mdns.*\.json$/)
    .flat()
    .map(({ txt }) => txt?.model ?? txt?.am);
  const name: string | undefined = [
    fields.ModelName,
    fields.modelName,
    fields.model,
    ...mdnsNames,
    findHeosModelName(readHeosMessages(unit)),
  ].find(Boolean);
  return {
    name,
    brand: BRANDS_BY_CODE[fields.BrandCode],
    zoneCount: Number(fields.DeviceZones) || undefined,
    volumeMaxRaw: fields['Volume.MaxValue'],
    isCdReceiver: name ? fields.ProductCategory === '02' || isCdReceiverName(name) : undefined,
    hasAudyssey: 'Audyssey.MultEq' in fields || 'MultEq.DispName' in fields || undefined,
    hasLfc: fields['AudysseyLfc.Control'] === 1 || undefined,
  };
}
