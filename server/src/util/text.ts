import { createHash } from 'node:crypto';

/** The words of a text without case, accents or punctuation, for forgiving matches. */
export const searchWords = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’.]/gu, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);

export const shortHash = (text: string) =>
  createHash('sha1').update(text).digest('base64url').slice(0, 8);
