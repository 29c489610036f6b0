import type { AccentColor } from '@plotling/contract';
import type { Color } from './raster/bitmap';

/** The shades of one material. `outline` traces silhouettes and `shadow` traces inner edges. */
export interface Ramp {
  outline: Color;
  shadow: Color;
  dark: Color;
  base: Color;
  light: Color;
  highlight: Color;
}

export function createRamp(...shades: [Color, Color, Color, Color, Color, Color]): Ramp {
  const [outline, shadow, dark, base, light, highlight] = shades;
  return { outline, shadow, dark, base, light, highlight };
}

export const INK: Color = '#2a1a1c';
export const PURE_WHITE: Color = '#ffffff';
export const DROP_SHADOW: Color = '#17452f38';

export const LEAF = createRamp('#14301c', '#1c4f28', '#2f7d32', '#4aa33c', '#79c74b', '#b5e56d');
export const PINE = createRamp('#0f2a20', '#14402c', '#1f6540', '#2e8a4e', '#52ae5f', '#94d884');
export const LIME = createRamp('#1d3a16', '#35691f', '#5a9c2d', '#82c23e', '#aadc58', '#dcf593');
export const SAGE = createRamp('#17332f', '#275548', '#3f8266', '#5fa87e', '#8ccb9a', '#c9ecc2');

export const WHITE = createRamp('#45405a', '#9c97b0', '#d5d3e0', '#f4f1ea', '#fffdf6', '#ffffff');
export const YELLOW = createRamp('#573110', '#b06f14', '#e8a21e', '#fbcb32', '#ffe466', '#fff8c0');
export const ORANGE = createRamp('#52210f', '#a34214', '#dd671a', '#f78d26', '#ffb34d', '#ffe0a0');
export const RED = createRamp('#45121e', '#85192b', '#bd2633', '#e8423c', '#fb7560', '#ffc0a8');
export const PINK = createRamp('#54193a', '#a83468', '#de5b90', '#f788b0', '#ffb3cc', '#ffe4ec');
export const PURPLE = createRamp('#2b1a4d', '#4e3089', '#734bb8', '#9a6fdb', '#bf9bf0', '#e6d4ff');
export const BLUE = createRamp('#17244f', '#24479a', '#3670cf', '#549aec', '#88c2fa', '#d2ecff');

export const CLAY = createRamp('#43201a', '#8a3b24', '#bd5a31', '#de7a42', '#f09c5e', '#fcc48c');
export const WOOD = createRamp('#33200f', '#553318', '#7a4b26', '#a06a36', '#c48f50', '#e2b876');
export const STRAW = createRamp('#4a3018', '#8f6535', '#c39655', '#e0b974', '#f0d597', '#fcefc6');
export const CREAM = createRamp('#4a3a2c', '#a8946f', '#e6d9b6', '#fdf6dc', '#fffdf1', '#ffffff');
export const SOIL = createRamp('#24150f', '#382216', '#4e3120', '#6a442b', '#875c3a', '#a87c52');
export const STEEL = createRamp('#252c3d', '#56627a', '#8593a8', '#b1bdcc', '#d7e0e8', '#f7fbff');
export const SLATE = createRamp('#161824', '#222637', '#31374c', '#454d66', '#636e8a', '#94a0b8');
export const TEAL = createRamp('#11333a', '#1b5f66', '#288c8c', '#3fb3a8', '#72d4c0', '#c0f2de');

export const ACCENT_RAMPS: Record<AccentColor, Ramp> = {
  white: WHITE,
  yellow: YELLOW,
  orange: ORANGE,
  red: RED,
  pink: PINK,
  purple: PURPLE,
  blue: BLUE,
  green: LIME,
};
