import { readdirSync, readFileSync } from 'node:fs';
import { MS_PER_DAY } from '@plotling/contract';
import { expect, test } from 'vitest';
import { findHoldReason } from './text-screening.rules';

const publicUrl = 'https://garden.example.org';
const screenText = (text, accountAgeDays = 30) =>
  findHoldReason(text, { accountAgeMs: accountAgeDays * MS_PER_DAY, publicUrl });

test.each([
  'Hoe between the rows of oilseed rape',
  'When do you hoe?',
  'My pussy willow is out, so you prick out the seedlings.',
  'Cock’s-foot, bastard balm, Fagus, Helleborus niger and shiitake',
  'Blue tits nest by the dyke in Scunthorpe',
  'Horse shit is the best manure',
  'Säsongen är slut, men jorden i varje fack är fuktig',
  'Mes semis sont en retard',
  'Die dicke Fackellilie wankt im Wind',
  'El tomate negro de Kike',
  'Tá cuntas agam',
  'Haven er mit fag',
  'Je mi to fuk',
  'Fu un anno buono per i fagioli',
  'Cum se taie trandafirii?',
  'Nazis ir ass',
  'Zalijevam dva puta tjedno',
  'Rabatten går i en kurva',
])('"%s" passes', (text) => {
  expect(screenText(text)).toBeNull();
});

test.each([
  'FUCK you',
  'f*cking gardener',
  'what a b1tch',
  'Motherfuuucker!',
  "You're a stupid slut",
  'Shut up, you prick.',
  'Go and kill yourself',
  'Du ARSCHLOCH',
  'Espece d’encule',
  'Spierdalaj stąd',
  'Άντε γαμήσου',
])('"%s" is held as abuse', (text) => {
  expect(screenText(text)).toBe('abuse');
});

test.each(['data/names', 'apps/mobile/src/locales'])('every text in %s passes', (directory) => {
  const lines = readdirSync(directory)
    .filter((file) => file.endsWith('.json'))
    .flatMap((file) => readFileSync(`${directory}/${file}`, 'utf8').split('\n'));

  expect(lines.filter((line) => screenText(line))).toEqual([]);
});

test.each([
  ['See https://seeds.example/offer', 0, 'spam'],
  ['Buy at cheapseeds.com', 1, 'spam'],
  ['www.samen.de', 1, 'spam'],
  ['Alles bei billigsamen.de', 1, 'spam'],
  ['Buy at Cheapseeds.Com', 1, 'spam'],
  ['Compra su semi-gratis.it', 1, 'spam'],
  [`My plants: ${publicUrl}/h/token`, 0, 'spam'],
  ['See https://seeds.example/offer', 3, null],
  [`My page: ${publicUrl}/g/1`, 0, null],
  ['I sowed beans.Now I wait.it takes 1.5 weeks', 0, null],
])('"%s" from an account of %i days gives %s', (text, accountAgeDays, expectedReason) => {
  expect(screenText(text, accountAgeDays)).toBe(expectedReason);
});
