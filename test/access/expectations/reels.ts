import { addReadyReel } from '../../support/reel-fixtures';
import {
  expectAnyUser,
  expectOwnerOnly,
  isOwner,
  type Expectation,
  type Expectations,
} from '../expectation';

function expectOwnReel(body?: object): Expectation {
  return expectOwnerOnly(({ reel }) => ({ params: { id: reel.id }, body }));
}

/** Only a video's own link opens it, whatever the session. leaks.ts checks who receives links. */
const expectOwnSignature: Expectation = {
  status: () => 403,
  prepareRequest: ({ reelPost, sharedPhoto }) => ({
    params: { id: reelPost.video?.id ?? '' },
    query: Object.fromEntries(new URL(sharedPhoto.url).searchParams),
  }),
};

export const expectations: Expectations = {
  'GET /reels': { ...expectAnyUser(), contains: { text: '"template"', audience: isOwner } },
  'GET /reels/photos': expectAnyUser(),
  'GET /reels/plants': expectAnyUser(),
  'POST /reels': expectOwnerOnly(({ reel }) => ({
    body: { template: 'reel', photoIds: reel.photoIds },
  })),
  'GET /reels/{id}': expectOwnReel(),
  'PATCH /reels/{id}': expectOwnReel({ mood: 'mute' }),
  'DELETE /reels/{id}': expectOwnerOnly(async ({ server, owner }) => ({
    params: { id: (await addReadyReel(server, owner)).id },
  })),
  'POST /reels/{id}/retry': expectOwnReel(),
  'POST /reels/{id}/posts': expectOwnReel({ text: '' }),
  'GET /videos/{id}/video.mp4': expectOwnSignature,
  'GET /videos/{id}/poster.jpg': expectOwnSignature,
};
