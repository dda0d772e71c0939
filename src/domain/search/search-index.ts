import {
  NAME_DELIMITER,
  normalizeDelimitedNames,
  normalizeSearchText,
} from './normalize-search-text';

/** Entries in their own order, and the normalised names of each at the same index. */
export interface SearchIndex<Entry> {
  entries: readonly Entry[];
  searchTexts: readonly string[];
}

export interface SearchFields<Entry> {
  /** Names as they are displayed. The index normalises them. */
  getNames?: (entry: Entry) => readonly string[];
  /** Names that a generator has already normalised with `createSearchText`. */
  getSearchText?: (entry: Entry) => string;
}

const ENTRY_SEPARATOR = '\u001e';

/** An article without its hyphen, as in "aldabaran". */
const JOINED_ARTICLE = /^[ae]l(?=\S{3})/;

/** A last word that may be an article still being typed, as in "ras a" and "ras al". */
const INCOMPLETE_ARTICLE = / (?:[ae]l?|\u0627|\u05d0\u05dc?)$/;

function delimitNames(names: readonly string[]): string {
  return NAME_DELIMITER + names.join(NAME_DELIMITER) + NAME_DELIMITER;
}

/** In Hermes the overhead of each string call dominates, so all names are normalised together. */
function normalizeNameLists(nameLists: (readonly string[])[]): string[] {
  const joinedNames = nameLists.map((names) => delimitNames(names) + ENTRY_SEPARATOR).join('');
  const searchTexts = normalizeDelimitedNames(joinedNames).split(ENTRY_SEPARATOR).slice(0, -1);
  if (searchTexts.length !== nameLists.length) {
    throw new RangeError('getNames must not return a name that contains U+001E');
  }
  return searchTexts;
}

/** Normalises one entry's names ahead of time, without empty names and duplicates. */
export function createSearchText(names: readonly string[]): string {
  return delimitNames(Array.from(new Set(names.map(normalizeSearchText))).filter(Boolean));
}

export function createSearchIndex<Entry>(
  entries: readonly Entry[],
  { getNames, getSearchText }: SearchFields<Entry>,
): SearchIndex<Entry> {
  const normalizedNames = getNames ? normalizeNameLists(entries.map(getNames)) : [];
  const searchTexts = entries.map(
    (entry, index) => (getSearchText?.(entry) ?? '') + (normalizedNames[index] ?? ''),
  );
  return { entries, searchTexts };
}

function rankMatches<Entry>({ entries, searchTexts }: SearchIndex<Entry>, term: string): Entry[] {
  const namePrefix = NAME_DELIMITER + term;
  const wholeName = namePrefix + NAME_DELIMITER;
  const wordPrefix = ` ${term}`;
  const exactMatches: Entry[] = [];
  const prefixMatches: Entry[] = [];
  const wordPrefixMatches: Entry[] = [];
  const substringMatches: Entry[] = [];

  for (let index = 0; index < entries.length; index++) {
    const searchText = searchTexts[index]!;
    if (!searchText.includes(term)) continue;
    if (searchText.includes(namePrefix)) {
      (searchText.includes(wholeName) ? exactMatches : prefixMatches).push(entries[index]!);
    } else {
      (searchText.includes(wordPrefix) ? wordPrefixMatches : substringMatches).push(
        entries[index]!,
      );
    }
  }
  return exactMatches.concat(prefixMatches, wordPrefixMatches, substringMatches);
}

/** Tries other spellings of `term` only while nothing matches. */
function findMatches<Entry>(index: SearchIndex<Entry>, term: string): Entry[] {
  for (const spelling of new Set([
    term,
    term.replace(JOINED_ARTICLE, ''),
    term.replace(/ /g, ''),
  ])) {
    const matches = rankMatches(index, spelling);
    if (matches.length > 0) return matches;
  }
  return [];
}

/**
 * Returns the entries with a name that matches `query`: exact matches, then prefixes, word prefixes
 * and substrings, each in the entries' own order. A query with nothing to compare matches them all.
 */
export function searchEntries<Entry>(index: SearchIndex<Entry>, query: string): readonly Entry[] {
  const term = normalizeSearchText(query);
  if (term === '') return index.entries;

  const matches = findMatches(index, term);
  if (!INCOMPLETE_ARTICLE.test(term)) return matches;
  const shorterTermMatches = findMatches(index, term.replace(INCOMPLETE_ARTICLE, ''));
  return Array.from(new Set(matches.concat(shorterTermMatches)));
}
