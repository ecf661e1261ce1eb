import { FOLLOW_MAIN_INPUT_CODE } from '../../domain/inputs';
import { getInputCode } from './input-code';
import {
  getChild,
  getText,
  listChildren,
  parseElement,
  parseElementWithNames,
  type XmlNode,
} from './xml';

/** Both records are keyed by port 23 code. An empty name stands for the default name. */
export interface InputList {
  names: Record<string, string>;
  visibility: Record<string, boolean>;
}

type InputEntry<Value> = [code: string | null, value: Value];

function createRecord<Value>(entries: InputEntry<Value>[]): Record<string, Value> {
  const record: Record<string, Value> = {};
  for (const [code, value] of entries) {
    if (code !== null && code !== FOLLOW_MAIN_INPUT_CODE) record[code] = value;
  }
  return record;
}

function createInputList(
  nameEntries: InputEntry<string>[],
  visibilityEntries: InputEntry<boolean>[],
): InputList | null {
  const names = createRecord(nameEntries);
  const visibility = createRecord(visibilityEntries);
  return Object.keys({ ...names, ...visibility }).length === 0 ? null : { names, visibility };
}

/** Reads the reply to `GetRenameSource` and `GetDeletedSource`; null when it lists no input. */
export function parseInputsReply(xml: string): InputList | null {
  const renamed = parseElementWithNames(xml, 'functionrename', ['list', 'name', 'rename']);
  const deleted = parseElementWithNames(xml, 'functiondelete', ['list', 'name', 'FuncName', 'use']);
  return createInputList(
    listChildren(renamed, 'list').map((entry) => [
      getInputCode(getText(entry, 'name')),
      getText(entry, 'rename'),
    ]),
    listChildren(deleted, 'list').map((entry) => [
      getInputCode(getText(entry, 'FuncName') || getText(entry, 'name'), getText(entry, 'name')),
      getText(entry, 'use') !== '0',
    ]),
  );
}

/** Units from 2012 onward wrap each name in a second `value` element. */
function getName(value: XmlNode): string {
  return getText(getChild(value, 'value') ?? value);
}

/** Reads the three parallel lists of a status page; null when it lists no input. */
export function parseInputsPage(xml: string): InputList | null {
  const codes = listChildren(parseElement(xml, 'InputFuncList'), 'value').map((value) =>
    getInputCode(getText(value)),
  );
  const names = listChildren(parseElementWithNames(xml, 'RenameSource', ['value']), 'value');
  const usages = listChildren(parseElement(xml, 'SourceDelete'), 'value');
  return createInputList(
    codes.map((code, index) => [code, getName(names[index])]),
    usages.map((usage, index) => [codes[index] ?? null, getText(usage) !== 'DEL']),
  );
}

/** Reads the reply to `GetFriendlyName` or the main zone's page. */
export function parseFriendlyName(xml: string): string | null {
  const replyName = getText(parseElementWithNames(xml, 'friendlyname', []));
  const pageName = getText(parseElementWithNames(xml, 'FriendlyName', ['value']), 'value');
  return replyName || pageName || null;
}
