import { addDays, getTaskKind } from '@plotling/contract';
import { describe, expect, test } from 'vitest';
import { findNearestWinter } from '../../../../knowledge/climate/frost-dates.rules';
import { getLifeStage } from '../../../../knowledge/climate/life-stage.rules';
import { findCareSheet } from '../../../../knowledge/species/species-catalog';
import { selectMonthJobs } from '../../../seasonal-care/month-jobs.rules';
import { findNextRepeatDate } from '../../repeat.rules';
import { planAgenda } from '../plan-agenda';
import { getPlantChanges, removesPlant } from '../plant-effects.rules';
import { getCurrentInterval } from '../watering/interval.rules';

const LEIPZIG = { lat: 51.34, lng: 12.37, elevationM: 115, climateZone: 'oceanic' };
const HELSINKI = { lat: 60.17, lng: 24.94, elevationM: 20, climateZone: 'continental' };
const ATHENS = { lat: 37.98, lng: 23.73, elevationM: 70, climateZone: 'mediterranean' };
const MADRID = { lat: 40.42, lng: -3.7, elevationM: 660, climateZone: 'mediterranean' };
const SAO_PAULO = { lat: -23.55, lng: -46.63, elevationM: 770, climateZone: 'subtropical' };
const CHRISTCHURCH = { lat: -43.53, lng: 172.63, elevationM: 10, climateZone: 'oceanic' };
const SINGAPORE = { lat: 1.3, lng: 103.8, elevationM: 20, climateZone: 'tropical' };
const SITES = { LEIPZIG, HELSINKI, ATHENS, MADRID, SAO_PAULO, CHRISTCHURCH, SINGAPORE };

const TOMATO = 'Solanum lycopersicum';
const IN_POT = { isInGround: false, potSize: 'medium' };
const INDOORS = { ...IN_POT, exposure: 'indoor' };
const MATURE = { isEstablished: true };

function createPlant(speciesName, overrides = {}) {
  const careSheet = findCareSheet(speciesName);
  if (!careSheet) throw new Error(`no care sheet for "${speciesName}"`);
  return {
    id: speciesName,
    careSheet,
    exposure: 'open',
    isInGround: true,
    addedOn: '2027-01-01',
    plantedOn: null,
    lastWateredOn: null,
    lastSkippedOn: null,
    ...overrides,
  };
}

/** Plans each day and completes what is due. Without `getMinC` there is no forecast. */
function simulateDays(climate, plants, { from = '2027-01-01', to = '2027-12-31', getMinC } = {}) {
  const doneTasks = [];
  let livingPlants = plants;
  let openTasks = [];
  for (let today = from; today <= to; today = addDays(today, 1)) {
    const dates = getMinC ? Array.from({ length: 16 }, (_, index) => addDays(today, index)) : [];
    const forecast = dates.map((date) => ({ date, precipMm: 0, maxC: 15, minC: getMinC(date) }));
    const tasks = planAgenda({
      today,
      climate,
      forecast,
      plants: livingPlants,
      openTasks,
      doneTasks,
    });
    openTasks = tasks.filter((task) => task.dueOn > today);

    for (const task of tasks.filter(
      ({ dueOn, origin }) => dueOn <= today && origin !== 'inspection',
    )) {
      const kind = getTaskKind(task);
      const plant = plants.find(({ id }) => id === task.plantId);
      doneTasks.push({ ...task, kind, closedOn: today });
      if (kind === 'water') plant.lastWateredOn = today;
      if (kind === 'repot') plant.lastRepottedOn = today;
      if (plant) Object.assign(plant, getPlantChanges(kind, plant));
      if (removesPlant(kind)) livingPlants = livingPlants.filter((other) => other !== plant);
    }
  }
  const listDates = (kind) =>
    doneTasks.filter((task) => task.kind === kind).map((task) => task.closedOn);
  return { doneTasks, listDates };
}

/** Nights of `minC` between the two dates, and mild ones otherwise. */
const createColdSpell = (from, to, minC) => (date) => (date >= from && date <= to ? minC : 12);

describe('a tomato planted out on 15 May in Leipzig', () => {
  const { doneTasks, listDates } = simulateDays(
    LEIPZIG,
    [createPlant(TOMATO, { plantedOn: '2027-05-15' })],
    {
      from: '2027-04-24',
      to: '2028-08-01',
      getMinC: createColdSpell('2027-10-20', '2028-04-01', -2),
    },
  );

  test('has no task before its planting date', () => {
    expect(doneTasks[0].closedOn).toBe('2027-05-15');
  });

  test('is cleared after the first frost, with one question', () => {
    expect(listDates('clear')).toEqual(['2027-10-20']);
  });

  test('is not protected from the autumn frost', () => {
    expect(listDates('frost')).toEqual([]);
  });

  test('is harvested once, after its days to maturity', () => {
    expect(listDates('harvest')).toEqual(['2027-07-14']);
  });

  test('has only its question next July if that is never answered', () => {
    const plants = [createPlant(TOMATO, { plantedOn: '2027-05-15' })];

    const tasks = planAgenda({
      today: '2028-07-10',
      climate: LEIPZIG,
      forecast: [],
      plants,
      openTasks: [],
      doneTasks: [],
    });

    expect(tasks.map(getTaskKind)).toEqual(['clear']);
  });
});

test.each([
  [TOMATO, '2027-05-01', 'planned'],
  [TOMATO, '2027-07-01', 'growing'],
  [TOMATO, '2027-12-01', 'finished'],
  ['Tulipa', '2027-08-01', 'dormant'],
  ['Malus domestica', '2028-01-15', 'dormant'],
])('%s planted on 15 May is, on %s, %s', (speciesName, date, expected) => {
  expect(getLifeStage(createPlant(speciesName, { plantedOn: '2027-05-15' }), LEIPZIG, date)).toBe(
    expected,
  );
});

describe('harvest', () => {
  test('a carrot sown on 10 July waits for its days to maturity', () => {
    const carrot = createPlant('Daucus carota', { plantedOn: '2027-07-10' });

    expect(simulateDays(LEIPZIG, [carrot]).listDates('harvest')).toEqual(['2027-09-18']);
  });

  test.each([
    ['Asparagus officinalis', '2029-04-01'],
    ['Malus domestica', '2030-08-01'],
  ])('%s planted this year is first harvested on %s', (speciesName, expected) => {
    const plants = [createPlant(speciesName, { plantedOn: '2027-03-20' })];

    const tasks = planAgenda({
      today: '2027-04-01',
      climate: LEIPZIG,
      forecast: [],
      plants,
      openTasks: [],
      doneTasks: [],
    });

    expect(tasks.find((task) => task.type === 'harvest').dueOn).toBe(expected);
  });

  test('broad beans in Athens are harvested from March to May', () => {
    const { doneTasks } = simulateDays(ATHENS, [createPlant('Vicia faba')]);

    expect(doneTasks.filter((task) => task.kind === 'harvest')).toMatchObject([
      { dueOn: '2027-03-01', windowEndsOn: '2027-05-31' },
    ]);
  });

  test.each([TOMATO, 'Citrus limon', 'Mangifera indica'])(
    '%s near São Paulo is pruned and harvested',
    (speciesName) => {
      const { doneTasks } = simulateDays(SAO_PAULO, [createPlant(speciesName)]);

      expect(doneTasks.map((task) => task.kind)).toEqual(
        expect.arrayContaining(['prune', 'harvest']),
      );
    },
  );
});

describe('pruning', () => {
  test.each([
    ['Rosa (bush)', 'HELSINKI', /^2027-05/],
    ['Rosa (rambling)', 'LEIPZIG', /^2027-0[78]/],
    ['Rubus idaeus (autumn)', 'LEIPZIG', /^2027-02/],
    ['Fagus sylvatica (hedge)', 'LEIPZIG', /^2027-08/],
    ['Crataegus (hedge)', 'HELSINKI', /^2027-07/],
  ])('%s in %s is pruned once, in %s', (speciesName, siteName, expected) => {
    const { listDates } = simulateDays(SITES[siteName], [createPlant(speciesName)]);

    expect(listDates('prune')).toEqual([expect.stringMatching(expected)]);
  });

  test.each(['Rosa', 'Clematis', 'Hydrangea', 'Spiraea', 'Rubus idaeus'])(
    'a plain %s gets a question instead of a cut',
    (speciesName) => {
      const { listDates } = simulateDays(LEIPZIG, [createPlant(speciesName)]);

      expect(listDates('prune')).toEqual([]);
      expect(listDates('kindQuestion')).not.toEqual([]);
    },
  );
});

describe('frost and winter', () => {
  const fruitNames = ['Fragaria', 'Malus domestica', 'Prunus domestica'];
  const listBlossomTasks = (date) =>
    simulateDays(
      LEIPZIG,
      fruitNames.map((name) => createPlant(name, MATURE)),
      {
        from: addDays(date, -7),
        to: date,
        getMinC: createColdSpell(date, date, -4),
      },
    ).doneTasks.filter((task) => task.kind === 'blossom');

  test('fruit in flower is protected before -4 °C on 5 May', () => {
    expect(listBlossomTasks('2027-05-05')).toMatchObject([
      { dueOn: '2027-05-04', frostPlantIds: fruitNames },
    ]);
  });

  test('dormant fruit is not protected from -4 °C in February', () => {
    expect(listBlossomTasks('2027-02-05')).toEqual([]);
  });

  const listWinterTasks = (climate, plant, getMinC) =>
    simulateDays(climate, [plant], { from: '2027-08-01', to: '2028-07-31', getMinC })
      .doneTasks.filter(({ kind }) =>
        ['frost', 'wrap', 'lift', 'plantOut', 'bringIn', 'putOut'].includes(kind),
      )
      .map(({ kind, closedOn }) => `${kind} ${closedOn}`);

  test('a dahlia in Helsinki is lifted and planted out, without frost alerts', () => {
    const getMinC = createColdSpell('2027-10-10', '2028-04-30', -16);

    expect(listWinterTasks(HELSINKI, createPlant('Dahlia'), getMinC)).toEqual([
      'lift 2027-10-10',
      expect.stringMatching(/^plantOut 2028-05-2/),
    ]);
  });

  test('a dahlia added in a Helsinki January is planted out once', () => {
    expect(simulateDays(HELSINKI, [createPlant('Dahlia')]).listDates('plantOut')).toHaveLength(1);
  });

  test('a dahlia added in a Helsinki January is not watered before it is planted out', () => {
    const { listDates } = simulateDays(HELSINKI, [createPlant('Dahlia')], { to: '2027-06-30' });

    expect(listDates('water')[0]).toMatch(/^2027-05-2/);
  });

  test('an established lemon tree in Madrid is wrapped once, without frost alerts', () => {
    const getMinC = createColdSpell('2027-12-10', '2028-02-20', -3);

    expect(listWinterTasks(MADRID, createPlant('Citrus limon', MATURE), getMinC)).toEqual([
      'wrap 2027-12-08',
    ]);
  });

  const COLD_SPRING = {
    to: '2027-07-15',
    getMinC: createColdSpell('2027-01-01', '2027-03-31', -2),
  };

  test('potted basil added outdoors in January is brought in until summer', () => {
    const plants = [createPlant('Ocimum basilicum', IN_POT)];

    const { listDates } = simulateDays(LEIPZIG, plants, COLD_SPRING);

    expect(['bringIn', 'frost', 'putOut'].map(listDates)).toEqual([
      ['2027-01-01'],
      [],
      [expect.stringMatching(/^2027-06/)],
    ]);
  });

  test('a tomato added to a bed in January gets one frost alert', () => {
    const { listDates } = simulateDays(LEIPZIG, [createPlant(TOMATO)], COLD_SPRING);

    expect(listDates('frost')).toEqual(['2027-01-01']);
  });

  test.each([
    [2, ['2027-05-19']],
    [4, []],
  ])(
    'a tomato added in January, before %i °C on 20 May, has frost alerts on %j',
    (minC, expected) => {
      const { listDates } = simulateDays(LEIPZIG, [createPlant(TOMATO)], {
        from: '2027-05-15',
        to: '2027-05-21',
        getMinC: createColdSpell('2027-05-20', '2027-05-20', minC),
      });

      expect(listDates('frost')).toEqual(expected);
    },
  );

  test('a lemon tree on a balcony is brought in once and put out again', () => {
    const getMinC = createColdSpell('2027-11-10', '2028-04-15', -3);

    expect(listWinterTasks(LEIPZIG, createPlant('Citrus limon', IN_POT), getMinC)).toEqual([
      'bringIn 2027-11-08',
      expect.stringMatching(/^putOut 2028-05/),
    ]);
  });

  test('putting out waits for a forecast cold night', () => {
    const getMinC = createColdSpell('2027-11-10', '2028-05-28', 1);

    expect(listWinterTasks(LEIPZIG, createPlant('Citrus limon', IN_POT), getMinC).at(-1)).toBe(
      'putOut 2028-05-29',
    );
  });

  test('without a forecast, bringing in follows the estimated frost dates', () => {
    expect(listWinterTasks(LEIPZIG, createPlant('Citrus limon', IN_POT))[0]).toMatch(
      /^bringIn 2027-(09-2|09-3|10-0)/,
    );
  });

  test.each([
    ['HELSINKI', 1],
    ['LEIPZIG', 0],
  ])('a bush rose in %s has %i winter tasks', (siteName, expected) => {
    expect(listWinterTasks(SITES[siteName], createPlant('Rosa (bush)'))).toHaveLength(expected);
  });

  test.each([
    ['HELSINKI', 1],
    ['MADRID', 0],
  ])('a potted hosta in %s has %i winter tasks', (siteName, expected) => {
    expect(listWinterTasks(SITES[siteName], createPlant('Hosta', IN_POT))).toHaveLength(expected);
  });

  test('a leafless potted hosta in Helsinki has its winter interval in November', () => {
    const getInterval = (today) =>
      getCurrentInterval(createPlant('Hosta', IN_POT), { today, climate: HELSINKI });

    expect(getInterval('2027-11-15')).toBe(getInterval('2027-12-15'));
  });

  test('a southern garden has its last frost in the southern spring', () => {
    expect(findNearestWinter(CHRISTCHURCH, '2027-07-01').frost.lastOn).toMatch(/^2027-(08|09|10)/);
  });

  test('a tropical garden has no winter', () => {
    expect(findNearestWinter(SINGAPORE, '2027-01-01')).toBeNull();
  });
});

describe('weeds and resting plants', () => {
  test.each(['Reynoutria japonica', 'Heracleum mantegazzianum'])(
    '%s gets one question and no other task',
    (speciesName) => {
      expect(simulateDays(LEIPZIG, [createPlant(speciesName)]).doneTasks).toMatchObject([
        { kind: 'remove' },
      ]);
    },
  );

  test.each([
    ['Nymphaea', {}, '2027-06-01'],
    ['Tulipa', {}, '2027-07-15'],
    ['Lithops', INDOORS, '2027-01-15'],
  ])('%s is not watered', (speciesName, overrides, from) => {
    const { listDates } = simulateDays(LEIPZIG, [createPlant(speciesName, overrides)], {
      from,
      to: addDays(from, 60),
    });

    expect(listDates('water')).toEqual([]);
  });
});

describe('upkeep', () => {
  const listMonths = (dates) => [...new Set(dates.map((date) => Number(date.slice(5, 7))))];

  test.each([
    ['mow', [3, 4, 5, 6, 7, 8, 9, 10]],
    ['feed', [4, 9]],
    ['repairLawn', [4, 9]],
    ['prune', []],
  ])('a lawn has %s tasks in months %j', (kind, expected) => {
    const { listDates } = simulateDays(LEIPZIG, [createPlant('Lolium perenne', MATURE)]);

    expect(listMonths(listDates(kind))).toEqual(expected);
  });

  test('a mature birch gets no seasonal task', () => {
    const { doneTasks } = simulateDays(HELSINKI, [createPlant('Betula pendula', MATURE)]);

    expect(doneTasks.filter((task) => task.origin === 'season')).toEqual([]);
  });

  test.each([
    ['medium', 1],
    [null, 0],
  ])('an outdoor rose with potSize %s is repotted %i times', (potSize, expected) => {
    const plant = createPlant('Rosa (bush)', { ...IN_POT, potSize, plantedOn: '2020-03-01' });

    const { listDates } = simulateDays(LEIPZIG, [plant], { to: '2027-03-01' });

    expect(listDates('repot')).toHaveLength(expected);
  });

  test('outdoor feeding in Helsinki starts in May', () => {
    const { listDates } = simulateDays(HELSINKI, [createPlant('Rosa (bush)')]);

    expect(listMonths(listDates('feed'))).toEqual([5, 6]);
  });

  test('houseplants added on different days are fed on shared days', () => {
    const plants = Array.from({ length: 10 }, (_, index) =>
      createPlant('Ficus elastica', {
        ...INDOORS,
        id: `plant-${index}`,
        addedOn: addDays('2027-04-01', index),
      }),
    );

    const { listDates } = simulateDays(LEIPZIG, plants, { from: '2027-05-01', to: '2027-07-23' });

    expect(new Set(listDates('feed')).size).toBeOneOf([3, 4]);
  });

  test('a repotted plant is not fed for six weeks', () => {
    const plant = createPlant('Ficus elastica', { ...INDOORS, lastRepottedOn: '2027-05-01' });

    expect(
      simulateDays(LEIPZIG, [plant], { from: '2027-05-01', to: '2027-06-11' }).listDates('feed'),
    ).toEqual([]);
  });

  const springPlantNames = ['Rosa (bush)', 'Malus domestica', 'Lolium perenne', 'Ribes nigrum'];

  test('a mature garden added in spring has no seasonal task in its first week', () => {
    const plants = springPlantNames.map((name) =>
      createPlant(name, { ...MATURE, addedOn: '2027-03-20' }),
    );

    const { doneTasks } = simulateDays(LEIPZIG, plants, { from: '2027-03-20', to: '2027-03-26' });

    expect(doneTasks.filter((task) => task.origin === 'season')).toEqual([]);
  });

  test('an upgraded garden has no upkeep due on the day of the upgrade', () => {
    const today = '2027-04-10';
    const plants = springPlantNames.map((name) => createPlant(name, MATURE));

    const tasks = planAgenda({
      today,
      upkeepStartsOn: today,
      climate: LEIPZIG,
      forecast: [],
      plants,
      openTasks: [],
      doneTasks: [],
    });

    expect(tasks.filter((task) => task.origin === 'season' && task.dueOn <= today)).toEqual([]);
  });
});

describe.each(Object.keys(SITES))('this month in %s', (siteName) => {
  test.each([
    ['one houseplant', [createPlant('Ficus elastica', INDOORS)]],
    ['one balcony pot', [createPlant('Pelargonium', IN_POT)]],
    ['one tree', [createPlant('Betula pendula')]],
    [
      'a mixed garden',
      [TOMATO, 'Rosa', 'Lolium perenne', 'Fragaria'].map((name) => createPlant(name)),
    ],
  ])('%s has five to ten jobs in every month', (_name, plants) => {
    const counts = Array.from(
      { length: 12 },
      (_, index) =>
        selectMonthJobs({ month: index + 1, climate: SITES[siteName], plants, tasks: [] }).length,
    );

    expect(counts.filter((count) => count < 5 || count > 10)).toEqual([]);
  });
});

test.each([
  [{ unit: 'day', every: 7, startsOn: '2027-01-01' }, '2027-01-20', '2027-01-22'],
  [{ unit: 'month', every: 1, startsOn: '2027-01-31' }, '2027-01-31', '2027-02-28'],
  [{ unit: 'month', every: 1, startsOn: '2027-01-31' }, '2027-02-28', '2027-03-31'],
  [{ unit: 'year', every: 1, startsOn: '2028-02-29' }, '2028-02-29', '2029-02-28'],
])('the schedule %j repeats after %s on %s', (schedule, date, expected) => {
  expect(findNextRepeatDate(schedule, date)).toBe(expected);
});
