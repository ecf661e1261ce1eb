// The expected values must not depend on the app's XML parser, so these readers use expressions.

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

/** The content of each `name` element. The element must not contain itself. */
export function listElements(xml: string, name: string): string[] {
  const pattern = new RegExp(`<${name} ?/>|<${name}>(.*?)</${name}>`, 'gs');
  return [...xml.matchAll(pattern)].map((match) => match[1] ?? '');
}

/** The content of the first element at `path`; '' when it is absent. */
export function findElement(xml: string, ...path: string[]): string {
  return path.reduce((parent, name) => listElements(parent, name)[0] ?? '', xml);
}

export function decodeText(text: string): string {
  return text
    .replace(/&(#x?)?(\w+);/g, (entity, numberPrefix, name) =>
      numberPrefix
        ? String.fromCodePoint(parseInt(name, numberPrefix === '#x' ? 16 : 10))
        : (ENTITIES[name] ?? entity),
    )
    .trim();
}

export function findText(xml: string, ...path: string[]): string {
  return decodeText(findElement(xml, ...path));
}

/** The texts of a status page's list, whose entries can be wrapped in a second `value` element. */
export function listValues(xml: string, listName: string): string[] {
  const list = findElement(xml, listName)
    .replace(/<value>\s*<value ?\/>\s*<\/value>/g, '<value/>')
    .replace(/<value>\s*<value>(.*?)<\/value>\s*<\/value>/gs, '<value>$1</value>');
  return listElements(list, 'value').map(decodeText);
}
