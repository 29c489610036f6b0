import { allowWithoutSession, isAnyone, type Expectations } from '../expectation';

export const expectations: Expectations = {
  'GET /health': { status: allowWithoutSession(isAnyone) },
  'GET /ready': { status: allowWithoutSession(isAnyone) },
  'GET /openapi.json': { status: allowWithoutSession(isAnyone) },
};
