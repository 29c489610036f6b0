import { APP_VERSION_HEADER } from '@plotling/contract';
import { compare, validateStrict } from 'compare-versions';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../lib/api-error';

/** Refuses the requests of an app that is older than `minimumVersion`. Other clients send no version. */
export function registerAppVersionCheck(scope: FastifyInstance, minimumVersion: string): void {
  scope.addHook('onRequest', async ({ headers }: FastifyRequest) => {
    const version = headers[APP_VERSION_HEADER]?.toString();
    if (version === undefined) return;

    if (!validateStrict(version)) {
      throw new ApiError('invalidRequest', `${APP_VERSION_HEADER} is not a semantic version`);
    }
    if (compare(version, minimumVersion, '<')) {
      throw new ApiError('appOutdated', `app version ${version} is older than ${minimumVersion}`);
    }
  });
}
