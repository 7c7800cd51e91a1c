import type { WatchItem } from '../types';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['\u2018\u2019]/g;
const WORD_SEPARATORS = /[\s,"\u201c\u201d\u2010-\u2015-]+/g;
/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

type SearchableItem = Pick<WatchItem, 'title' | 'variation'>;

/** Avoids normalizing thousands of titles on each keystroke. */
const searchTextCache = new WeakMap<SearchableItem, string>();

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(/[^ -~]/g, character => BASE_LETTERS[character] ?? character)
    .replace(APOSTROPHES, '')
    .replace(WORD_SEPARATORS, ' ');
}

function getSearchText(item: SearchableItem): string {
  const searchText =
    searchTextCache.get(item) ??
    normalizeSearchText(`${item.title} ${item.variation}`);
  searchTextCache.set(item, searchText);
  return searchText;
}

/** The items that contain every word of `query`, ignoring case, accents and word order. */
export function searchItems<Item extends SearchableItem>(
  items: Item[],
  query: string,
): Item[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  return items.filter(item =>
    words.every(word => getSearchText(item).includes(word)),
  );
}
