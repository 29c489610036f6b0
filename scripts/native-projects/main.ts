// Generates the iOS and Android projects with `expo prebuild`, and checks what the stores read.
import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY, runExpo } from '../run-expo';
import { checkAndroidProject } from './android';
import { checkIosProject } from './ios';

/** Prebuild overwrites `ios/`, `android/` and package.json, so it gets a project of its own. */
const PROJECT_DIRECTORY = path.join(APP_DIRECTORY, '.expo/prebuild');

rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
mkdirSync(PROJECT_DIRECTORY, { recursive: true });
copyFileSync(
  path.join(APP_DIRECTORY, 'package.json'),
  path.join(PROJECT_DIRECTORY, 'package.json'),
);
writeFileSync(
  path.join(PROJECT_DIRECTORY, 'app.config.js'),
  "module.exports = require('../../app.config');",
);
runExpo(['prebuild', '--no-install'], PROJECT_DIRECTORY);

checkIosProject(path.join(PROJECT_DIRECTORY, 'ios/Plotling'));
await checkAndroidProject(path.join(PROJECT_DIRECTORY, 'android'));
console.log('The generated iOS and Android projects declare what the app uses.');
