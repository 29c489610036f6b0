import type { CreateListingInput } from '@plotling/contract';

interface SampleListing extends CreateListingInput {
  /** Index into `SAMPLE_GARDENERS`. */
  ownerIndex: number;
  sprite?: string;
  startsInDays?: number;
  /** The next gardener sends it to the owner. */
  message?: string;
}

export const SAMPLE_LISTINGS: SampleListing[] = [
  {
    ownerIndex: 0,
    type: 'cutting',
    title: 'Rooted lavender cuttings',
    body: 'Six small plants in their own pots. Bring a box.',
    sprite: 'spike/purple',
    message: 'Could I collect two on Saturday?',
  },
  {
    ownerIndex: 1,
    type: 'help',
    direction: 'request',
    title: 'Watering for one week',
    body: 'Four raised beds, every other evening. Keep whatever ripens.',
  },
  {
    ownerIndex: 2,
    type: 'openGarden',
    title: 'An afternoon in the orchard',
    body: 'A walk between the trees, with cake.',
    sprite: 'tree/red',
    startsInDays: 9,
  },
  {
    ownerIndex: 3,
    type: 'help',
    title: 'I can prune your citrus trees',
    body: 'Weekends only, and I bring my own tools.',
  },
  {
    ownerIndex: 4,
    type: 'cutting',
    direction: 'request',
    title: 'A piece of hoya',
    body: 'I can swap a monstera cutting for it.',
  },
];
