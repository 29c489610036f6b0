import { expectOwnerOnly, type Expectations } from '../expectation';

const photoAnalysis = expectOwnerOnly(({ sharedPhoto }) => ({ body: { photoId: sharedPhoto.id } }));

export const expectations: Expectations = {
  'POST /identify': photoAnalysis,
  'POST /identify/frame': photoAnalysis,
};
