export const COLORS = {
  page: '#FAFFF0',
  sheet: '#FFFDF1',
  white: '#FFFFFF',
  primary: '#1F5D01',
  secondaryText: '#4A6A4A',
  outline: '#2B3E25',
  shadow: '#2B3E2540',
  cardBorder: '#E0EBCD',
  tape: '#EADAB0',
  reward: '#F4B63F',
  skyBands: ['#86B8DE', '#97C4E4', '#A9D0EA', '#BEDDEF', '#D5EAF2'],
  distantHill: '#A3CFB4',
  grassBands: ['#9AD262', '#7FC25F', '#63B25D'],
  figureTints: ['#E0EDFF', '#FFF8D0', '#E8F5E9'],
  petals: ['#FFFDF1', '#F788B0', '#FFE466'],
} as const;

/** Edge length of one pixel of the pixel art, in frame pixels. */
export const ART_PIXEL_SIZE = 8;
