import { getWeekday } from '@plotling/contract';
import { describe, expect, test } from 'vitest';
import {
  addPlant,
  addPlants,
  completeTask,
  listOpenWaterings,
  listTasks,
} from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { createSolidJpeg } from '../../../../../../test/support/test-images';
import { findCareSheet } from '../../knowledge/species/species-catalog';

const server = await startSuiteServer();
const monsteraIntervals = findCareSheet('Monstera').wateringDays;

describe('adding', () => {
  test('a plant takes its name and seasonal interval from its care sheet', async () => {
    const gardener = await server.createGardener();

    expect(
      await gardener.post('/plants', { speciesName: 'Monstera deliciosa', exposure: 'indoor' }),
    ).toMatchObject({
      speciesName: 'Monstera',
      hasCareSheet: true,
      wateringEveryDays: monsteraIntervals.summer,
    });
  });

  test('exposure defaults to open', async () => {
    const gardener = await server.createGardener();

    expect((await addPlant(gardener)).exposure).toBe('open');
  });

  test('free text is added as typed', async () => {
    const gardener = await server.createGardener();

    const plant = await gardener.post('/plants', { speciesName: "Gran's bean" });

    expect(plant).toMatchObject({ commonName: "Gran's bean", hasCareSheet: false });
  });

  test('a zone joins the existing zone of the same name', async () => {
    const gardener = await server.createGardener();
    await addPlant(gardener, { zone: 'Gewächshaus' });

    expect((await addPlant(gardener, { zone: ' gewachshaus ' })).zone).toBe('Gewächshaus');
  });

  test('concurrent retries with one Idempotency-Key add one plant', async () => {
    const gardener = await server.createGardener();
    const sendRequest = () =>
      gardener.post('/plants', { speciesName: 'Rosa' }, { 'idempotency-key': 'form-1' });

    await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

    expect((await gardener.get('/plants')).items).toHaveLength(1);
  });

  test('a batch that is retried with fewer plants returns all of the first attempt', async () => {
    const gardener = await server.createGardener();
    const sendBatch = (length) =>
      gardener.post(
        '/plants/batch',
        { plants: Array(length).fill({ speciesName: 'Rosa' }) },
        { 'idempotency-key': 'form-1' },
      );
    await sendBatch(3);

    expect((await sendBatch(1)).items).toHaveLength(3);
  });

  test('lastWateredOn in the future is refused', async () => {
    const gardener = await server.createGardener();

    await expect(addPlant(gardener, { lastWateredOn: '2027-06-11' })).rejects.toMatchObject({
      code: 'dateInFuture',
    });
  });

  test("a batch with another user's photo adds nothing", async () => {
    const [gardener, stranger] = [await server.createGardener(), await server.signIn()];
    const photo = await stranger.uploadPhoto(await createSolidJpeg());
    const plants = [{ speciesName: 'Rosa' }, { speciesName: 'Lilium', photoId: photo.id }];

    await expect(gardener.post('/plants/batch', { plants })).rejects.toMatchObject({ status: 404 });
    expect((await gardener.get('/plants')).items).toEqual([]);
  });

  test('plant 2,001 is refused', async () => {
    const gardener = await server.createGardener();
    await addPlants(gardener, 2000);

    await expect(addPlant(gardener)).rejects.toMatchObject({ code: 'plantLimitReached' });
  });
});

describe('reading', () => {
  test('the common name follows the language', async () => {
    const gardener = await server.createGardener();
    const plant = await addPlant(gardener, { speciesName: 'Helianthus annuus' });
    await gardener.patch('/me', { language: 'de' });

    expect((await gardener.get(`/plants/${plant.id}`)).commonName).toBe('Sonnenblume');
  });

  test('pages cover every plant once', async () => {
    const gardener = await server.createGardener();
    await addPlants(gardener, 5);

    const firstPage = await gardener.get('/plants?limit=3');
    const secondPage = await gardener.get(`/plants?limit=3&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items]).toEqual(
      (await gardener.get('/plants')).items,
    );
    expect(secondPage.nextCursor).toBeNull();
  });

  test("another user's plant is not found", async () => {
    const plant = await addPlant(await server.createGardener());
    const stranger = await server.createGardener();

    await expect(stranger.get(`/plants/${plant.id}`)).rejects.toMatchObject({ status: 404 });
  });
});

describe('editing', () => {
  test('fields that are not sent stay unchanged', async () => {
    const gardener = await server.createGardener();
    const plant = await addPlant(gardener, { zone: 'Bed', exposure: 'covered' });

    expect(await gardener.patch(`/plants/${plant.id}`, { commonName: 'Fred' })).toMatchObject({
      commonName: 'Fred',
      zone: 'Bed',
      exposure: 'covered',
    });
  });

  test('a new interval moves the open watering', async () => {
    const gardener = await server.createGardener();
    const plant = await addPlant(gardener, { lastWateredOn: '2027-06-09' });

    const edited = await gardener.patch(`/plants/${plant.id}`, { wateringEveryDays: 3 });

    expect(edited.nextWateringOn).toBe('2027-06-12');
  });

  test.each(['dead', 'removed'])('a %s plant loses its open tasks', async (status) => {
    const gardener = await server.createGardener();
    const plant = await addPlant(gardener, { speciesName: 'Solanum lycopersicum' });
    await gardener.post('/tasks', { title: 'Stake', dueOn: '2027-06-12', plantId: plant.id });

    await gardener.patch(`/plants/${plant.id}`, { status });

    expect(await listTasks(gardener, '?to=2028-06-10')).toEqual([]);
  });

  test('a dead plant keeps its history', async () => {
    const gardener = await server.createGardener();
    const plant = await addPlant(gardener);
    await completeTask(gardener, (await listOpenWaterings(gardener))[0]);

    await gardener.patch(`/plants/${plant.id}`, { status: 'dead' });

    expect((await gardener.get(`/plants/${plant.id}/history`)).items).toMatchObject([
      { type: 'water', completedOn: '2027-06-10' },
    ]);
  });

  test('a revived plant gets a watering again', async () => {
    const gardener = await server.createGardener();
    const plant = await addPlant(gardener);
    await gardener.patch(`/plants/${plant.id}`, { status: 'dead' });

    await gardener.patch(`/plants/${plant.id}`, { status: 'healthy' });

    expect(await listOpenWaterings(gardener)).toHaveLength(1);
  });
});

describe('watering defaults', () => {
  const MONSTERA = { speciesName: 'Monstera', exposure: 'indoor' };

  test.each([
    ['Betula pendula', 'open', true],
    ['Betula pendula', 'covered', false],
    ['Pelargonium', 'open', false],
    ["Gran's mystery", 'open', false],
  ])('%s with exposure %s has isInGround %s', async (speciesName, exposure, isInGround) => {
    const gardener = await server.createGardener();

    expect(await gardener.post('/plants', { speciesName, exposure })).toMatchObject({ isInGround });
  });

  test('a smaller pot shortens the interval', async () => {
    const gardener = await server.createGardener();
    const plant = await gardener.post('/plants', MONSTERA);

    const repotted = await gardener.patch(`/plants/${plant.id}`, { potSize: 'small' });

    expect(repotted.wateringEveryDays).toBeLessThan(plant.wateringEveryDays);
  });

  test('a null interval restores the automatic one', async () => {
    const gardener = await server.createGardener();
    const plant = await gardener.post('/plants', { ...MONSTERA, wateringEveryDays: 99 });

    expect(await gardener.patch(`/plants/${plant.id}`, { wateringEveryDays: null })).toMatchObject({
      hasCustomInterval: false,
      wateringEveryDays: monsteraIntervals.summer,
    });
  });

  test('new watering days move an open watering', async () => {
    const gardener = await server.createGardener();
    const plant = await gardener.post('/plants', {
      ...MONSTERA,
      lastWateredOn: gardener.getDate(),
    });

    await gardener.patch(`/gardens/${gardener.garden.id}`, { wateringWeekdays: [6] });

    expect(getWeekday((await gardener.get(`/plants/${plant.id}`)).nextWateringOn)).toBe(6);
  });

  test.each([
    ['updates an automatic', undefined, monsteraIntervals.autumn],
    ['keeps a typed', monsteraIntervals.summer, monsteraIntervals.summer],
  ])('a new season %s interval', async (_name, wateringEveryDays, expected) => {
    const gardener = await server.createGardener();
    const plant = await gardener.post('/plants', { ...MONSTERA, wateringEveryDays });

    server.clock.setTime('2027-09-01T08:00:00Z');

    expect((await gardener.get(`/plants/${plant.id}`)).wateringEveryDays).toBe(expected);
  });
});
