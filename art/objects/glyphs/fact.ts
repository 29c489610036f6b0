import { SOIL, STRAW, YELLOW } from '../../palette';
import type { Glyph } from '../glyph';

export const FACT_GLYPHS = {
  moon: {
    ramp: YELLOW,
    rows: `
      ....554......
      ..5544....w..
      .5544....www.
      .544......w..
      5444.........
      5443.........
      4443.........
      44333........
      443333......2
      .4333333..322
      .333333333322
      ..3333332222.
      ....222222...`,
  },
  ruler: {
    ramp: STRAW,
    rows: `
      55443........
      kkk43....l...
      55443...llg..
      kk443....gG..
      55443.ll.g...
      kkk43.lllg.gg
      55443..llgggG
      kk443....gGG.
      55443....g...
      kkk43....G...
      55443....G...
      44332.NnnNNNN`,
  },
  sprout: {
    ramp: SOIL,
    rows: `
      .........ggg.
      .lll....ggggG
      lllll..ggggGG
      llllgg.gggGG.
      .llggggGGGG..
      ...gg.gG.....
      ......gG.....
      ......gG.....
      ...554gG43...
      .54433333332.
      4333233332322`,
  },
} satisfies Record<string, Glyph>;
