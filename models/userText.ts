import {z} from 'zod';

/** NUL or a lone surrogate. SQLite truncates at NUL, and PostgreSQL refuses both. */
const UNSTORABLE_CHARACTER = /^[\0\ud800-\udfff]$/;

/** Trims `text` and replaces unstorable characters as the server does. */
export function normalizeText(text: string): string {
  return Array.from(text.trim(), character =>
    UNSTORABLE_CHARACTER.test(character) ? '\ufffd' : character,
  ).join('');
}

/** Counts code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Outputs the normalized text, and checks the length of that output. */
export function buildTextSchema(maxLength: number, minLength = 0): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .min(minLength)
    .refine(text => countCharacters(text) <= maxLength);
}
