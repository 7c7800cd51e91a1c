const INVISIBLE_CHARACTERS =
  /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Counts Unicode code points, as the server does. `length` counts most emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Removes the zero-width and direction marks that pasted text can contain. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}
