import type { CreateGardenInput, CreatePostInput } from '@plotling/contract';
import type { Sky } from './sample-pictures';

/** Each post also adds its plant to the garden. */
export interface SamplePost extends Pick<CreatePostInput, 'kind' | 'text'> {
  speciesName: string;
  sprite: string;
  comment?: string;
}

export interface SampleGardener {
  /** Gives the display name "<firstName> Sample" and the address <firstName>@plotling.example. */
  firstName: string;
  garden: CreateGardenInput;
  description: string;
  sky: Sky;
  posts: SamplePost[];
}

const ON_MAP = { visibility: 'public', showOnMap: true } as const;

export const SAMPLE_GARDENERS: SampleGardener[] = [
  {
    firstName: 'Rosa',
    garden: { name: 'Sample Rose Yard', soilType: 'loam', lat: 51.327, lng: 12.334, ...ON_MAP },
    description: 'Old roses and whatever the bees ask for, behind a brick house.',
    sky: 'clear',
    posts: [
      {
        kind: 'bloom',
        speciesName: 'Lavandula angustifolia',
        sprite: 'spike/purple',
        text: 'The lavender is open and humming.',
      },
      {
        kind: 'beforeAfter',
        speciesName: 'Hydrangea macrophylla',
        sprite: 'shrub/blue',
        text: 'Six weeks after moving the hydrangea out of the midday sun.',
        comment: 'What a difference! Mine moves tomorrow.',
      },
      {
        kind: 'bloom',
        speciesName: 'Rosa',
        sprite: 'rose/pink',
        text: 'First rose of the year. I can smell it from the kitchen. 🌹',
        comment: 'Beautiful. Could you spare a cutting?',
      },
    ],
  },
  {
    firstName: 'Basil',
    garden: { name: 'Sample Allotment 12', soilType: 'clay', lat: 51.362, lng: 12.368, ...ON_MAP },
    description: 'Four raised beds, one water butt and too many tomatoes.',
    sky: 'cloudy',
    posts: [
      {
        kind: 'story',
        speciesName: 'Lactuca sativa',
        sprite: 'leafy/green',
        text: 'A short row of lettuce every two weeks, and the glut is finally over.',
      },
      {
        kind: 'harvest',
        speciesName: 'Daucus carota',
        sprite: 'root/orange',
        text: 'Straight carrots, from clay! Sieved compost did it.',
      },
      {
        kind: 'harvest',
        speciesName: 'Solanum lycopersicum',
        sprite: 'fruiting/red',
        text: 'Two kilos of tomatoes this morning. Sauce tonight.',
        comment: 'Mine are still green. What do you feed them?',
      },
    ],
  },
  {
    firstName: 'Hazel',
    garden: {
      name: 'Sample Lakeside Orchard',
      soilType: 'sandy',
      lat: 51.276,
      lng: 12.371,
      ...ON_MAP,
    },
    description: 'Fruit trees in a meadow that we mow twice a year.',
    sky: 'dawn',
    posts: [
      {
        kind: 'harvest',
        speciesName: 'Malus domestica',
        sprite: 'tree/red',
        text: 'Eleven apples from the little tree. We counted twice.',
      },
      {
        kind: 'bloom',
        speciesName: 'Helianthus annuus',
        sprite: 'daisy/yellow',
        text: 'The birds sowed these sunflowers, and chose the spot well.',
        comment: 'The best gardeners work for seeds.',
      },
    ],
  },
  {
    firstName: 'Daphne',
    garden: { name: 'Sample Roof Terrace', soilType: 'chalk', lat: 37.976, lng: 23.735, ...ON_MAP },
    description: 'Forty pots above Athens, all watered before breakfast.',
    sky: 'dusk',
    posts: [
      {
        kind: 'bloom',
        speciesName: 'Nerium oleander',
        sprite: 'shrub/pink',
        text: 'The oleander does not mind the heat at all.',
      },
      {
        kind: 'harvest',
        speciesName: 'Citrus limon',
        sprite: 'tree/yellow',
        text: 'Τα πρώτα λεμόνια! The first lemons. 🍋',
        comment: 'Envious greetings from Leipzig.',
      },
    ],
  },
  {
    firstName: 'Fern',
    garden: {
      name: 'Sample Window Jungle',
      soilType: 'peat',
      lat: 51.338,
      lng: 12.405,
      visibility: 'followers',
    },
    description: 'No balcony, three windows, no room left.',
    sky: 'cloudy',
    posts: [
      {
        kind: 'story',
        speciesName: 'Monstera deliciosa',
        sprite: 'broadleaf/green',
        text: 'A new leaf, and this one has holes.',
      },
      {
        kind: 'bloom',
        speciesName: 'Phalaenopsis',
        sprite: 'orchid/white',
        text: 'Two years of nothing, and now this.',
        comment: 'Worth the wait.',
      },
    ],
  },
];
