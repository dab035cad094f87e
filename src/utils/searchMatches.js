import { normalizeText } from './text';

const WORD_PATTERN = /([\p{L}\p{M}\p{N}]+)/u;
// Words and the separators between them each count as a part.
const MAX_LEADING_PART_COUNT = 16;

/** True if `name` contains every word of `query`, ignoring case and accents. */
export function matchesName(name, query) {
  return normalizeText(query)
    .split(' ')
    .every((word) => normalizeText(name).includes(word));
}

/** Returns `{text, isMatch}` parts that start shortly before the first word that matches `query`. */
export function splitSearchMatches(text, query) {
  const queryWords = normalizeText(query)
    .split(WORD_PATTERN)
    .filter((_, index) => index % 2 === 1);
  if (queryWords.length === 0) {
    return [{ text, isMatch: false }];
  }
  const parts = text.split(WORD_PATTERN).map((part) => {
    const word = normalizeText(part);
    return {
      text: part,
      isMatch: queryWords.includes(word) || word.startsWith(queryWords.at(-1)),
    };
  });
  const startIndex =
    parts.findIndex((part) => part.isMatch) - MAX_LEADING_PART_COUNT;
  return startIndex > 1
    ? [{ text: '…', isMatch: false }, ...parts.slice(startIndex)]
    : parts;
}
