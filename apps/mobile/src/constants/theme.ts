export const colors = {
  page: '#FAFFF0',
  sheet: '#FFFDF1',
  card: '#FFFFFF',
  primary: '#1F5D01',
  selected: '#2F702D',
  tint: '#E8F5E9',
  text: '#171717',
  secondary: '#4A6A4A',
  icon: '#2B3E25',
  inverse: '#FFFFFF',
  placeholder: '#6B7A68',
  outline: '#1C2B1A',
  border: '#E0EBCD',
  controlBorder: '#7E9A72',
  divider: '#F0EEE2',
  muted: '#F3F4EC',
  track: '#EAF3DC',
  disabled: '#D8D8D8',
  water: '#3A7ED5',
  waterText: '#1D559E',
  waterTint: '#E0EDFF',
  care: '#8A5A00',
  careTint: '#FFF8D0',
  danger: '#A03020',
  dangerTint: '#FDE9E3',
  reward: '#F4B63F',
  note: '#FEFBDF',
  tape: '#EADAB0',
  sky: '#97C4E4',
  grass: '#63B25D',
  shade: '#16204A',
  scrim: 'rgba(23, 35, 20, 0.45)',
  glassStart: 'rgba(255, 255, 255, 0.92)',
  glassEnd: 'rgba(207, 232, 197, 0.86)',
  glassRim: 'rgba(255, 255, 255, 0.9)',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

/** Color sets for discs, tags and notices. `text` has a contrast of 4.5 or more on `background`. */
export const tones = {
  leaf: { background: 'tint', icon: 'selected', text: 'primary' },
  water: { background: 'waterTint', icon: 'water', text: 'waterText' },
  care: { background: 'careTint', icon: 'care', text: 'care' },
  danger: { background: 'dangerTint', icon: 'danger', text: 'danger' },
  neutral: { background: 'divider', icon: 'secondary', text: 'secondary' },
} as const satisfies Record<string, Record<string, ColorName>>;
export type Tone = keyof typeof tones;

export const fonts = {
  pixel: 'Galmuri11',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
} as const;

/** The pixel font is crisp at multiples of 6 only. */
export const typography = {
  wordmark: { fontFamily: fonts.pixel, fontSize: 60, lineHeight: 80 },
  display: { fontFamily: fonts.pixel, fontSize: 36, lineHeight: 48 },
  title: { fontFamily: fonts.pixel, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.pixel, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fonts.pixel, fontSize: 12, lineHeight: 16 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  iconLabel: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
} as const;
export type TextVariant = keyof typeof typography;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 10,
  lg: 12,
  cardGap: 14,
  xl: 16,
  gutter: 20,
  section: 24,
} as const;

export const radii = {
  input: 10,
  button: 12,
  photo: 16,
  row: 18,
  card: 20,
  dialog: 24,
  round: 999,
} as const;

export const sizes = { touchTarget: 44, control: 52, header: 60, dock: 66, border: 1.5 } as const;

export const shadows = {
  glass: '0 4px 12px rgba(31, 93, 1, 0.24)',
  raised: '0 2px 8px rgba(43, 62, 37, 0.16)',
  pixel: '4px 4px 0 rgba(28, 43, 26, 0.25)',
  focus: '0 0 0 3px rgba(47, 112, 45, 0.2)',
} as const;

export const durationsMs = { enter: 260, exit: 230, stagger: 45, pulse: 800 } as const;

/** Font scale limit for text in fixed chrome (dock, header, scenes). Body text has no limit. */
export const MAX_CHROME_FONT_SCALE = 1.3;
