export const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export const MINUS = '−';

export const joinPresent = (separator: string, ...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(separator);
