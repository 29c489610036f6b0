import { BLUE, ORANGE, WOOD } from '../../palette';
import type { Glyph } from '../glyph';

export const CREATURE_GLYPHS = {
  cat: {
    ramp: ORANGE,
    rows: `
      .4..........3.
      .44........33.
      .4p4......3p3.
      .4pp442243pp2.
      .444442233332.
      44444433333332
      444wk3333wk332
      443kk3333kk332
      113333PP333311
      43335wkkw53322
      11335k55k53211
      ..3335555322..
      ....222222....`,
  },
  dog: {
    ramp: WOOD,
    rows: `
      ....555544....
      .2255555w4422.
      2325555ww44222
      232555www44222
      2325wk5wwwk222
      2225kkwwwkk222
      222555www44222
      22.55wwwww4.22
      ...5wwkkww4...
      ...5wwkkww4...
      ...4wkwwkw4...
      ....wwPPww....
      ......pP......`,
  },
  person: {
    ramp: BLUE,
    rows: `
      ....nnnnnN....
      ...nnnnnnNN...
      ...nnttnnNN...
      ...ntttttTN...
      ...ttkttktT...
      ...ttkttktT...
      ...tpttttpT...
      ....ttPPtT....
      .....tttT.....
      ...444tT332...
      ..4544433332..
      .444433333322.
      .442333333222.
      .tt23333322tT.`,
  },
} satisfies Record<string, Glyph>;
