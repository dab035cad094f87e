const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Counts Unicode code points, as the server's length limits do. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Removes accents and case, for comparison in a search. */
export function normalizeText(text) {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

export function getFirstName(name) {
  return name.split(/\s+/)[0];
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords =
    words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Returns the element of `options` that `id` always maps to. */
export function pickByHash(id, options) {
  let hash = 0;
  for (const character of id) {
    hash = (hash * 31 + character.codePointAt(0)) % 1_000_003;
  }
  return options[hash % options.length];
}
