import { CLAY, CREAM, ORANGE, PURPLE, RED, SOIL, STRAW, WOOD, YELLOW } from '../../palette';
import type { Glyph } from '../glyph';

export const TASK_GLYPHS = {
  feed: {
    ramp: PURPLE,
    rows: `
      44.444433.22
      .4444433332.
      .2222222221.
      443333333332
      44wwwwwwww32
      44wllwwggw32
      44wlllggGw32
      44wwlgGGww32
      44wwwwGwww32
      44wwwwGwww32
      443333333322
      .3333333222.
      22.222222.11`,
  },
  repot: {
    ramp: CLAY,
    rows: `
      ..ll...gg.....
      ..lll.ggG..b..
      ...llgGG...b..
      .....G...bbbBB
      ...NnnNN..bBB.
      ...NtNtN...B..
      ....t.t.......
      54444444332...
      43333333322...
      .222222221....
      .443333322....
      .443333322....
      ..4333322.....`,
  },
  mulch: {
    ramp: STRAW,
    rows: `
      ...ll....gg...
      ...lll..ggG...
      ....lllggG....
      ......gG......
      ......gG......
      ...45.gG.43...
      .45344gG45342.
      45425434243532
      42543245352421
      NnNNnNNNnNNnNN
      NNNnNNnNNNnNNN
      .NNNNNNNNNNNN.`,
  },
  divide: {
    ramp: SOIL,
    rows: `
      .....nnnn.....
      .....n..N.....
      ......nN......
      l..g..nN..l..g
      l.gg..nN..ll.g
      llgG..nN..lggG
      .lG..wssS..gG.
      .gG..wssS..gG.
      5443.wssS.5443
      4332.wssS.4332
      4322..sS..4322
      t.t........t.t`,
  },
  mow: {
    ramp: RED,
    rows: `
      ss............
      .sS...........
      ..sS..........
      ...sS.........
      ....sS.SSS....
      .....s4kkk3...
      ....444444332.
      ...44333333332
      ...3kkk333kkk2
      l.l.ksk222ksk.
      lgl.kkk...kkk.
      ggGggGgggGgggG`,
  },
  repairLawn: {
    ramp: SOIL,
    rows: `
      ......t.......
      ....t...t.....
      ..............
      l....t..t...l.
      l.l.......l.l.
      lgl...t...lgl.
      lgGl......lgGl
      ggGg.t..t.ggGg
      gGGG544443gGGG
      43333333333332
      .333233332322.`,
  },
  wrap: {
    ramp: CREAM,
    rows: `
      ....4.3.2...
      .....rrR....
      ...444332...
      ..44433332..
      .4443333322.
      .44b33333b2.
      .4433b33322.
      .4333333222.
      ..33333222..
      ..rrrrrrRR..
      .443.nN.322.
      .....nN.....
      ...NnnNNN...`,
  },
  lift: {
    ramp: WOOD,
    rows: `
      ....g.G....b..
      ....gG....bbB.
      ....gG...bbbBB
      ...4443....B..
      .44343332..B..
      4542453332....
      4432443232....
      4322433222....
      .32.432.21....
      .t..32...t....
      ....t.........
      NnN......NnNN.
      NNNNnNNnNNNNN.`,
  },
  plantOut: {
    ramp: SOIL,
    rows: `
      ...........nn.
      ll....gg...nN.
      lll..ggG...nN.
      .lllggG....nN.
      ...gG......sS.
      ...gG.....wssS
      ...gG.....wssS
      ..tttT....wssS
      .5ttTT4444.sS.
      54433333333332
      43332333233322
      .222222222222.`,
  },
  bringIn: {
    ramp: RED,
    rows: `
      .......43.....
      ......4433....
      .....443332...
      ....44333332..
      ...4433333322.
      ..443333333222
      ....tttttttT..
      ...bttyyyytT..
      bbbbbtyyyytT..
      BBBBBByyyytT..
      BBBBBtyyyytT..
      ...BttYYYYTT..`,
  },
  putOut: {
    ramp: CLAY,
    rows: `
      .......y..y..y
      .........yyY..
      ........yyyYY.
      ll...gg.yyYYY.
      lll.ggG..YYY..
      .llgGG.y..y..y
      ...G..........
      5444432.......
      4333322.......
      .22221........
      .43332........
      .43322........`,
  },
  clear: {
    ramp: ORANGE,
    rows: `
      ......4.t.....
      ....t43T43....
      ...43T32t32T..
      n.T3243T3243T.
      .nsssssssssssS
      ..NsssssssssS.
      ...SsssssssS..
      ....SSSSSSkkk.
      ....N.....ksk.
      ....N.....kkk.`,
  },
  remove: {
    ramp: YELLOW,
    rows: `
      .....4.43.....
      ....454332....
      ....443322....
      .....3322.....
      .l....gG....g.
      .lll..gG..ggG.
      ..lll.gG.ggG..
      .l.lllgGggG.G.
      .....ltTG.....
      ......tT......
      .....ttT.T....
      ....t.tT......
      .......T......`,
  },
} satisfies Record<string, Glyph>;
