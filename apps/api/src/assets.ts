import { fileURLToPath } from 'node:url';

// This file and the bundle in dist/ are both one level below the package root.
export const ASSETS_DIRECTORY = fileURLToPath(new URL('../assets', import.meta.url));
export const GENERATED_DIRECTORY = fileURLToPath(new URL('../generated', import.meta.url));
