import { careProfileSchema } from '@plotling/contract';
import { careSheets, guides } from '@plotling/data';
import { describe, expect, test } from 'vitest';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { createSpeciesProfile } from '../../knowledge/care/care-profile';
import { PlantEntity } from '../plants/plant.entity';

const server = await startSuiteServer();
const leipzig = await server.createGardener();
const helsinki = await server.createGardener({ lat: 60.17, lng: 24.94 });
const athens = await server.createGardener({ lat: 37.98, lng: 23.73 });
const melbourne = await server.createGardener({ lat: -37.81, lng: 144.96 });

function fetchSpeciesCare(gardener, speciesName) {
  return gardener.get(`/species/${encodeURIComponent(speciesName)}/care`);
}

async function fetchNewPlantCare(gardener, input) {
  const plant = await gardener.post('/plants', input);
  return gardener.get(`/plants/${plant.id}/care`);
}

async function listSheetNames(gardener, filter) {
  const names = [];
  let cursor;
  do {
    const query = new URLSearchParams({ ...filter, limit: 100, ...(cursor && { cursor }) });
    const page = await gardener.get(`/care-sheets?${query}`);
    names.push(...page.items.map((item) => item.speciesName));
    cursor = page.nextCursor;
  } while (cursor);
  return names;
}

describe('care profiles', () => {
  test('every sheet gives a valid profile', () => {
    const climate = {
      lat: 60.17,
      lng: 24.94,
      elevationM: 20,
      climateZone: 'continental',
      soilType: 'clay',
    };
    const locale = { language: 'en', climate, today: '2027-06-10' };

    const invalidSheets = careSheets.filter(
      (sheet) => !careProfileSchema.safeParse(createSpeciesProfile(sheet, locale)).success,
    );

    expect(invalidSheets.map((sheet) => sheet.speciesName)).toEqual([]);
  });

  test("a kind links to its own pruning guide and its problems' guides", async () => {
    const profile = await fetchSpeciesCare(leipzig, 'Rosa (rambling)');

    expect(profile.schedules.prune.guideId).toBe('prune-rambling-rose');
    expect(profile.problems).toContainEqual({ name: 'Aphids', guideId: 'aphids' });
  });

  test.each([
    ['Leipzig', leipzig, { from: 1, to: 3 }],
    ['Helsinki', helsinki, { from: 3, to: 4 }],
    ['Melbourne', melbourne, { from: 7, to: 9 }],
  ])('an apple is pruned in the months of %s', async (_town, gardener, expectedWindow) => {
    const profile = await fetchSpeciesCare(gardener, 'Malus domestica');

    expect(profile.schedules.prune.windows).toEqual([expectedWindow]);
  });

  test("a plant's own months replace its sheet's", async () => {
    const plant = await leipzig.post('/plants', { speciesName: 'Malus domestica' });
    const prune = [{ from: 7, to: 8 }];
    await server.context.database.update(PlantEntity, plant.id, {
      careSettings: { months: { prune } },
    });

    const { schedules } = await leipzig.get(`/plants/${plant.id}/care`);

    expect(schedules.prune.windows).toEqual(prune);
  });

  test('a tomato is planted out in May in Leipzig', async () => {
    const { sowing } = await fetchSpeciesCare(leipzig, 'Solanum lycopersicum');

    expect(sowing.periods.find(({ action }) => action === 'plantOut').fromOn).toMatch(/-05-/);
  });

  test.each(['Ocimum basilicum', 'Ficus carica'])(
    '%s has no sowing or frost facts indoors',
    async (speciesName) => {
      const profile = await fetchNewPlantCare(leipzig, { speciesName, exposure: 'indoor' });

      const { sowing, winter, springFrost, schedules } = profile;
      expect([sowing, winter, springFrost, schedules.planting].filter(Boolean)).toEqual([]);
    },
  );

  test.each([
    [true, 'mulch', 'repot'],
    [false, 'repot', 'mulch'],
  ])('with isInGround %s, a lily has %s and not %s', async (isInGround, included, omitted) => {
    const { schedules } = await fetchNewPlantCare(leipzig, { speciesName: 'Lilium', isInGround });

    expect(schedules).toHaveProperty(included);
    expect(schedules).not.toHaveProperty(omitted);
  });

  test('a dahlia is lifted for winter in Helsinki', async () => {
    const { winter } = await fetchSpeciesCare(helsinki, 'Dahlia');

    expect(winter).toEqual({ isHardy: false, guideId: 'lift-and-store' });
  });

  test('plants of one species and place share a stored profile', async () => {
    const first = await athens.post('/plants', { speciesName: 'Mentha' });
    const second = await athens.post('/plants', { speciesName: 'Mentha' });
    await athens.post('/plants', { speciesName: 'Zzyzx' });

    const { items } = await athens.get('/care-profiles');

    expect(items).toEqual([
      {
        plantIds: [first.id, second.id].sort(),
        profile: await athens.get(`/plants/${first.id}/care`),
      },
    ]);
  });

  test('a kind without a common name shows its scientific name, not its key', async () => {
    const gardener = await server.createGardener();
    await gardener.patch('/me', { language: 'mt' });

    const plant = await gardener.post('/plants', { speciesName: 'Rosa (once-flowering)' });

    expect(plant.scientificName).toBe('Rosa');
    expect(plant.commonName).not.toContain('once-flowering');
  });
});

describe('browsing', () => {
  test('the pages hold every sheet once, except weeds and invasive plants', async () => {
    const expectedSheets = careSheets.filter((sheet) => !sheet.isWeed && !sheet.isInvasive);

    const names = await listSheetNames(leipzig, {});

    expect(names.sort()).toEqual(expectedSheets.map((sheet) => sheet.speciesName).sort());
  });

  test('"safe for pets" excludes toxic and unknown plants', async () => {
    const names = await listSheetNames(leipzig, { pets: 'safe' });

    const sheets = careSheets.filter((sheet) => names.includes(sheet.speciesName));
    const levels = new Set(sheets.flatMap(({ toxicity }) => [toxicity.cats, toxicity.dogs]));
    expect([...levels]).toEqual(['safe']);
  });

  test('an olive is hardy in Athens and not in Helsinki', async () => {
    expect(await listSheetNames(athens, { winter: 'hardy' })).toContain('Olea europaea');
    expect(await listSheetNames(helsinki, { winter: 'hardy' })).not.toContain('Olea europaea');
  });

  test("the flowering month follows the garden's hemisphere", async () => {
    expect(await listSheetNames(melbourne, { bloomMonth: 10 })).toContain('Tulipa');
    expect(await listSheetNames(leipzig, { bloomMonth: 10 })).not.toContain('Tulipa');
  });

  test('a filter narrows a search', async () => {
    expect(await listSheetNames(leipzig, { q: 'lily', light: 'fullSun' })).toContain('Lilium');
    expect(await listSheetNames(leipzig, { q: 'lily', light: 'shade' })).not.toContain('Lilium');
  });
});

describe('guides', () => {
  test('the list holds every guide', async () => {
    expect((await leipzig.get('/guides')).items).toHaveLength(guides.length);
  });

  test('the list is not sent again for a known version', async () => {
    const { version } = await leipzig.get('/guides');

    expect(await leipzig.get(`/guides?knownVersion=${version}`)).toEqual({ version, items: null });
  });

  test.each([
    ['en', ' RAMBLING roses', 'prune-rambling-rose'],
    ['en', 'why are my leaves yellow?', 'yellow-leaves'],
    ['en', 'powdry mildew', 'powdery-mildew'],
    ['de', 'Blattläuse', 'aphids'],
    ['de', 'blattlaeuse', 'aphids'],
  ])('in %s, "%s" finds %s first', async (language, text, expectedId) => {
    await melbourne.patch('/me', { language });

    const { items } = await melbourne.get(`/guides/search?q=${encodeURIComponent(text)}`);

    expect(items[0].id).toBe(expectedId);
  });
});
