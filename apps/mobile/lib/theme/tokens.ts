export const LIGHT = {
  page: '#F8F2EA',
  pageEnd: '#F1E8DB',
  card: '#F1E6D5',
  hero: '#D5DCCB',
  tile: '#FDFAF4',
  text: '#182B36',
  soft: '#435863',
  accent: '#27615A',
  onAccent: '#FFFFFF',
  warning: '#7A4A08',
  warningSurface: '#F5E3C3',
  danger: '#9E3421',
  dangerSurface: '#F7E1D9',
  outline: '#6B7A80',
  hairline: 'rgba(24, 43, 54, 0.12)',
  scrim: 'rgba(18, 28, 34, 0.55)',
};

export type Colors = typeof LIGHT;

export const DARK: Colors = {
  page: '#121C22',
  pageEnd: '#16232A',
  card: '#1C2A32',
  hero: '#223A38',
  tile: '#142027',
  text: '#F3EDE3',
  soft: '#B9C5CA',
  accent: '#8FCBBD',
  onAccent: '#121C22',
  warning: '#EBB96B',
  warningSurface: '#352B1A',
  danger: '#F4A08F',
  dangerSurface: '#3A2422',
  outline: '#82949C',
  hairline: 'rgba(243, 237, 227, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** The colours that text and icons come in. */
export type Tone = 'text' | 'soft' | 'accent' | 'onAccent' | 'warning' | 'danger';

export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 };
export const RADIUS = { hero: 28, card: 20, control: 16, icon: 12, pill: 999 };

export const TYPE = {
  title: { fontSize: 26, lineHeight: 34 },
  section: { fontSize: 19, lineHeight: 26 },
  /** A figure or fact that stands out and heads nothing. */
  figure: { fontSize: 19, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 24 },
  caption: { fontSize: 14, lineHeight: 20 },
  /** For eyebrows, tabs and axes only. */
  small: { fontSize: 12, lineHeight: 16 },
};

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;
export const WIDTH = { column: 640, wide: 1080, rail: 900, button: 360 };
/** From this font scale on, decoration gives its room to the text. */
export const LARGE_TEXT = 1.5;
