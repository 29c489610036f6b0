import { createSolidJpeg } from '../../support/test-images';
import { expectAnyUser, expectOwnerOnly, type Expectations } from '../expectation';

export const expectations: Expectations = {
  'POST /media': expectAnyUser(async () => {
    const body = new FormData();
    body.set('file', new Blob([new Uint8Array(await createSolidJpeg({ width: 8, height: 8 }))]));
    return { body };
  }),
  'GET /me/storage': expectAnyUser(),
  'PATCH /media/{id}': expectOwnerOnly(({ sharedPhoto }) => ({
    params: { id: sharedPhoto.id },
    body: { takenAt: sharedPhoto.takenAt },
  })),
  // Only a photo's own link opens it, whatever the session. leaks.ts checks who receives links.
  'GET /media/{id}/{variant}': {
    status: () => 403,
    prepareRequest: ({ privatePhoto, sharedPhoto }) => ({
      params: { id: privatePhoto.id, variant: 'full' },
      query: Object.fromEntries(new URL(sharedPhoto.url).searchParams),
    }),
  },
};
