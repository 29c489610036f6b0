import { addPlant } from '../../support/garden-fixtures';
import { expectAnyUser, expectOwnerOnly, isOwner, type Expectations } from '../expectation';
import { MARKERS, type Scenario } from '../scenario';

const createPlantInput = ({ sharedPhoto }: Scenario) => ({
  speciesName: 'Rosa',
  photoId: sharedPhoto.id,
});
const plantListRead = {
  ...expectAnyUser(),
  contains: { text: MARKERS.privateData, audience: isOwner },
};
const plantRead = expectOwnerOnly(({ plant }) => ({ params: { id: plant.id } }));
const photoLinkChange = expectOwnerOnly(({ plant, sharedPhoto }) => ({
  params: { id: plant.id, photoId: sharedPhoto.id },
}));

export const expectations: Expectations = {
  'GET /plants': plantListRead,
  'GET /plants/changes': plantListRead,
  'POST /plants': expectOwnerOnly((scenario) => ({ body: createPlantInput(scenario) })),
  'POST /plants/batch': expectOwnerOnly((scenario) => ({
    body: { plants: [createPlantInput(scenario)] },
  })),
  'GET /plants/{id}': plantRead,
  'GET /plants/{id}/history': plantRead,
  'GET /plants/{id}/photos': plantRead,
  'PATCH /plants/{id}': expectOwnerOnly(({ plant }) => ({
    params: { id: plant.id },
    body: { wateringEveryDays: 5 },
  })),
  'DELETE /plants/{id}': expectOwnerOnly(async ({ owner }) => ({
    params: { id: (await addPlant(owner)).id },
  })),
  'PUT /plants/{id}/photos/{photoId}': photoLinkChange,
  'DELETE /plants/{id}/photos/{photoId}': photoLinkChange,
};
