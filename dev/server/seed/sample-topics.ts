import type { CreateTopicInput } from '@plotling/contract';

interface SampleTopic extends CreateTopicInput {
  sprite?: string;
  replies: string[];
}

export const SAMPLE_TOPICS: SampleTopic[] = [
  {
    category: 'soil',
    title: 'How do you loosen heavy clay?',
    body: 'Our new bed is a brick in summer and a pond in winter. Where would you start?',
    replies: [
      'Compost on top every autumn, and let the worms dig.',
      'And never walk on it while it is wet.',
    ],
  },
  {
    category: 'problems',
    title: 'Slugs ate my lettuce overnight',
    body: 'Twelve seedlings yesterday, three today. I would rather not use pellets.',
    sprite: 'leafy/green',
    replies: [
      'Lay a board beside the bed and collect them from under it each morning.',
      'Watering in the morning instead of the evening helped here.',
    ],
  },
  {
    category: 'fruit',
    title: 'Should I thin the apples on a young tree?',
    body: 'It has set five or six in each cluster, and the branches are still thin.',
    sprite: 'tree/red',
    replies: ['Yes. Keep the best one or two in each cluster.'],
  },
  {
    category: 'houseplants',
    title: 'Who waters for you when you are away?',
    body: 'Two weeks of holiday are coming up. Do wicks really work?',
    replies: [],
  },
];
