/** Counts Unicode code points, as the server does. `length` counts most emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
