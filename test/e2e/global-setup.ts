import type { TestProject } from 'vitest/node';
import { serveBrowserBuild } from './support/browser-build';

declare module 'vitest' {
  interface ProvidedContext {
    appUrl: string;
  }
}

export default async function setUpBrowserBuild(project: TestProject) {
  const build = await serveBrowserBuild();
  project.provide('appUrl', build.appUrl);
  return build.close;
}
