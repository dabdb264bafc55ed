export const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export const MINUS = '−';
