import { careSheetSchema, type CareSheet } from '@plotling/contract';

import annuals from './annuals.json' with { type: 'json' };
import aquatics from './aquatics.json' with { type: 'json' };
import bulbs from './bulbs.json' with { type: 'json' };
import climbers from './climbers.json' with { type: 'json' };
import conifers from './conifers.json' with { type: 'json' };
import fruit from './fruit.json' with { type: 'json' };
import grasses from './grasses.json' with { type: 'json' };
import herbs from './herbs.json' with { type: 'json' };
import houseplants from './houseplants.json' with { type: 'json' };
import perennials from './perennials.json' with { type: 'json' };
import shrubs from './shrubs.json' with { type: 'json' };
import succulents from './succulents.json' with { type: 'json' };
import trees from './trees.json' with { type: 'json' };
import vegetables from './vegetables.json' with { type: 'json' };
import weeds from './weeds.json' with { type: 'json' };
import wildflowers from './wildflowers.json' with { type: 'json' };

const groups: unknown[][] = [
  annuals,
  aquatics,
  bulbs,
  climbers,
  conifers,
  fruit,
  grasses,
  herbs,
  houseplants,
  perennials,
  shrubs,
  succulents,
  trees,
  vegetables,
  weeds,
  wildflowers,
];

/** Parsed at import time, so that an invalid sheet fails at startup instead of in a request. */
export const careSheets: CareSheet[] = groups.flat().map((sheet) => careSheetSchema.parse(sheet));
