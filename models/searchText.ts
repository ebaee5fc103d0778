const SPELLING_REPLACEMENTS = [
  [/æ/g, 'a'],
  [/ø/g, 'o'],
  [/ae/g, 'a'],
  [/oe/g, 'o'],
  [/aa/g, 'a'],
  [/veg/g, 'vei'],
] as const;

/** A form in which case, accents, punctuation and veg/vei make no difference. */
export function foldSearchText(text: string): string {
  const unaccentedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  return SPELLING_REPLACEMENTS.reduce(
    (folded, [spelling, replacement]) => folded.replace(spelling, replacement),
    unaccentedText,
  )
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** A name matches when its folded form contains each of these words. */
export function getSearchWords(text: string): string[] {
  return foldSearchText(text).split(' ').filter(Boolean);
}
