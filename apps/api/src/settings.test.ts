import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const requiredSettings = {
  DATABASE_URL: 'postgres://plotling@localhost/plotling',
  PUBLIC_URL: 'https://plotling.example/',
  SECRET_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'hello@plotling.example',
  CONTACT_EMAIL: 'hello@plotling.example',
  WEATHER_URL: 'http://localhost:8080',
};

test.each(Object.keys(requiredSettings))('a missing %s is named in the error', (name) => {
  expect(() => parseSettings({ ...requiredSettings, [name]: '' })).toThrow(
    `${name}: required but not set`,
  );
});

test('a trailing slash is removed from PUBLIC_URL', () => {
  expect(parseSettings(requiredSettings).PUBLIC_URL).toBe('https://plotling.example');
});

test('.env.example lists every setting that is required or has a default', () => {
  const documentedNames = Object.keys(parseEnv(readFileSync('.env.example', 'utf8')));

  expect(documentedNames).toEqual(
    expect.arrayContaining(Object.keys(parseSettings(requiredSettings))),
  );
});
