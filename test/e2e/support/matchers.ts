import type { Locator } from 'playwright-core';
import { expect } from 'vitest';

function createStateMatcher(state: 'visible' | 'hidden') {
  return (locator: Locator) =>
    locator.waitFor({ state }).then(
      () => ({ pass: true, message: () => `${locator} is ${state}` }),
      (error: Error) => ({ pass: false, message: () => error.message }),
    );
}

// Both wait up to the page's action timeout.
expect.extend({
  toBeVisible: createStateMatcher('visible'),
  toBeHidden: createStateMatcher('hidden'),
});
