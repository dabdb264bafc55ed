const dark = {
  background: '#303334',
  card: '#3F4145',
  text: '#FFFFFF',
  muted: '#C2C4C5',
  line: '#5A5D60',
  track: '#85888A',
  shadow: '#000000',
  button: '#405DF0',
  onButton: '#FFFFFF',
  link: '#B3BFFF',
  weather: '#7CC7FF',
  commute: '#FFB184',
  news: '#FFA3C4',
  markets: '#B3BFFF',
  calendar: '#62DDD3',
  up: '#63E08A',
  down: '#FFA099',
  warning: '#FFD166',
};

const light: typeof dark = {
  ...dark,
  background: '#FFFFFF',
  card: '#F1F1F0',
  text: '#303334',
  muted: '#5C5F60',
  line: '#DADBDA',
  link: '#3450DB',
  weather: '#0A62A6',
  commute: '#9E4510',
  news: '#AE1F58',
  markets: '#3450DB',
  calendar: '#066B66',
  up: '#0B6E2A',
  down: '#B8251F',
  warning: '#7A5600',
};

export const THEMES = {
  dark: { scheme: 'dark', colors: dark },
  light: { scheme: 'light', colors: light },
} as const;

export type Scheme = keyof typeof THEMES;
export type Theme = (typeof THEMES)[Scheme];
export type Tone = keyof typeof dark;

/** The colour at 14% opacity, on which its own text still has a contrast of 4.5. */
export const tint = (color: string) => `${color}24`;
