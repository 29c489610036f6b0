import { addPlant } from '../../support/garden-fixtures';
import { expectAnyUser, expectOwnerOnly, type Expectations } from '../expectation';

export const expectations: Expectations = {
  'GET /care-profiles': expectAnyUser(),
  'GET /care-sheets': expectAnyUser(),
  'GET /plants/{id}/care': expectOwnerOnly(async ({ owner }) => {
    const { id } = await addPlant(owner, { speciesName: 'Rosa' });
    return { params: { id } };
  }),
  'GET /species/{name}/care': expectAnyUser(() => ({ params: { name: 'Solanum lycopersicum' } })),
};
