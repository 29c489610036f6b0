import { BLUE, RED, STRAW, TEAL, WOOD } from '../../palette';
import type { Glyph } from '../glyph';

export const CARE_GLYPHS = {
  drop: {
    ramp: BLUE,
    rows: `
      ....43....
      ....43....
      ...4433...
      ...4433...
      ..444333..
      .44433333.
      .45433332.
      4454333332
      45w4333332
      4554333332
      4443333322
      .33333322.
      .23333222.
      ...2222...`,
  },
  scissors: {
    ramp: RED,
    rows: `
      .ws........wS.
      .wsS......wsS.
      ..wsS....wsS..
      ...wsS..wsS...
      ....wsSwsS....
      .....wssS.....
      ......kS......
      .....4SS3.....
      ..4443..3443..
      .43332..43332.
      43..32..43..32
      43..32..43..32
      33332....33332
      .222......222.`,
  },
  basket: {
    ramp: WOOD,
    rows: `
      ....444433....
      ...43....32...
      ..43...g..32..
      ..4.rrGlg..2..
      ..4rwrrlgoo2..
      ..4rrrrRoyoo..
      55555555444443
      33333333333222
      .442442442332.
      .224224224222.
      .442442442332.
      ..2422422422..
      ..3333333222..`,
  },
  bottle: {
    ramp: TEAL,
    rows: `
      ...yyYY...
      ...yYYY...
      ....42....
      ...4432...
      .44543332.
      4543333332
      45wwwwwws2
      44wllwggs2
      44wwlgGws2
      44wwwGwws2
      44wwwGwws2
      4433333332
      4333333322
      .22222222.`,
  },
  eye: {
    ramp: TEAL,
    rows: `
      ....111111....
      ..11ww33ww11..
      .1www4433www1.
      1www4wkk32www1
      wwww3kkk22wwww
      swww3kkk22wwws
      .swww3222wwws.
      ..ssww22wwss..
      ....ssssss....`,
  },
  note: {
    ramp: STRAW,
    rows: `
      ..r..r..r...
      55R55R55R554
      555555555554
      555555555554
      551111111554
      555555555554
      551111111554
      555555555554
      551111555554
      555555552222
      55555555244.
      5555555524..
      444444442...`,
  },
} satisfies Record<string, Glyph>;
