export type NameMatch<Item> =
  { status: 'found'; item: Item } | { status: 'none' } | { status: 'ambiguous'; matches: Item[] };

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
/** Phone keyboards type a curly apostrophe where voice assistants send a straight one. */
const CURLY_APOSTROPHES = /[\u2018\u2019]/g;

/** Names that differ only in case, accents or spacing have the same key. */
export function getNameKey(name: string): string {
  return name
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .replace(CURLY_APOSTROPHES, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
}

export function findByName<Item>(
  items: readonly Item[],
  name: string,
  getName: (item: Item) => string,
): NameMatch<Item> {
  const nameKey = getNameKey(name);
  const matches = items.filter((item) => getNameKey(getName(item)) === nameKey);
  const [item] = matches;
  if (item === undefined) return { status: 'none' };
  return matches.length === 1 ? { status: 'found', item } : { status: 'ambiguous', matches };
}
