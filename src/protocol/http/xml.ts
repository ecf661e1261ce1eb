import { XMLParser } from 'fast-xml-parser';

/** A parsed element: its text, an object of children by name, or undefined when it is absent. */
export type XmlNode = unknown;

const PARSER_OPTIONS = { parseTagValue: false, htmlEntities: true };

export function getRootName(xml: string): string | null {
  return /<([A-Za-z_][\w:.-]*)/.exec(xml)?.[1] ?? null;
}

/** The source text of the first `name` element, or '' without one. It must not contain itself. */
export function extractElement(xml: string, name: string): string {
  const endTag = `</${name}>`;
  const startIndex = xml.indexOf(`<${name}>`);
  const endIndex = startIndex === -1 ? -1 : xml.indexOf(endTag, startIndex);
  return endIndex === -1 ? '' : xml.slice(startIndex, endIndex + endTag.length);
}

/** Parses only the first `name` element, which costs far less than parsing the document. */
export function parseElement(xml: string, name: string): XmlNode {
  try {
    return getChild(new XMLParser(PARSER_OPTIONS).parse(extractElement(xml, name)), name);
  } catch {
    // Malformed XML counts as an absent element.
    return undefined;
  }
}

/**
 * Parses an element that holds names typed by the owner, which receivers do not always escape.
 * A `<` that starts no tag of `name` or `descendantNames` is read as text.
 */
export function parseElementWithNames(
  xml: string,
  name: string,
  descendantNames: string[],
): XmlNode {
  const unescapedBracketPattern = new RegExp(
    `<(?!/?(${[name, ...descendantNames].join('|')}) ?/?>)`,
    'g',
  );
  return parseElement(extractElement(xml, name).replace(unescapedBracketPattern, '&lt;'), name);
}

export function listChildren(node: XmlNode, name: string): XmlNode[] {
  if (typeof node !== 'object' || node === null) return [];
  const children = (node as Record<string, XmlNode>)[name];
  if (children === undefined) return [];
  return Array.isArray(children) ? children : [children];
}

/** Follows the first child of each name in `path`. */
export function getChild(node: XmlNode, ...path: string[]): XmlNode {
  return path.reduce((parent, name) => listChildren(parent, name)[0], node);
}

/** The trimmed text at `path`; '' when it is absent, or corrupt (control or invalid bytes). */
export function getText(node: XmlNode, ...path: string[]): string {
  const child = getChild(node, ...path);
  const text = typeof child === 'string' ? child.trim() : '';
  return /[\u0000-\u001f\u007f\ufffd]/.test(text) ? '' : text;
}

/** The text of the first `name` element anywhere in `xml`, or of its descendant at `path`. */
export function readText(xml: string, name: string, ...path: string[]): string {
  return getText(parseElement(xml, name), ...path);
}
