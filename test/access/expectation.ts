import type { Visibility } from '@plotling/contract';
import type { TestGardener } from '../support/test-server';
import type { Scenario } from './scenario';

/** Each role is a relation to the scenario's owner. The follower is approved. */
export const ROLES = [
  'owner',
  'follower',
  'stranger',
  'blocked',
  'moderator',
  'signedOut',
] as const;
export type Role = (typeof ROLES)[number];

export type Audience = (role: Role, visibility: Visibility) => boolean;

export const isAnyone: Audience = () => true;
export const isSignedIn: Audience = (role) => role !== 'signedOut';
export const isOwner: Audience = (role) => role === 'owner';
export const isModerator: Audience = (role) => role === 'moderator';
export const isUnblocked: Audience = (role) => role !== 'signedOut' && role !== 'blocked';
export const isGardenPublic: Audience = (_role, visibility) => visibility === 'public';
export const isActiveFollower: Audience = (role, visibility) =>
  role === 'follower' && visibility !== 'private';

export const canFindGarden: Audience = (role, visibility) =>
  role === 'owner' || (visibility !== 'private' && isUnblocked(role, visibility));

export const canSeeGarden: Audience = (role, visibility) =>
  role === 'owner' ||
  isActiveFollower(role, visibility) ||
  (visibility === 'public' && isUnblocked(role, visibility));

/** On the map and on the region and world leaderboards. */
export const canDiscoverGarden: Audience = (role, visibility) =>
  visibility === 'public' && isUnblocked(role, visibility);

export const isThreadParticipant: Audience = (role) => role === 'owner' || role === 'follower';

type ExpectedStatus = (role: Role, visibility: Visibility) => number | 'success';

/** A route that needs a session: `audience` succeeds, and other users get `refusalStatus`. */
export function allowUsers(audience: Audience, refusalStatus = 404): ExpectedStatus {
  return (role, visibility) => {
    if (role === 'signedOut') return 401;
    return audience(role, visibility) ? 'success' : refusalStatus;
  };
}

/** As `allowUsers`, for what the owner cannot do to themselves. */
export function allowOtherUsers(audience: Audience): ExpectedStatus {
  return (role, visibility) => (role === 'owner' ? 403 : allowUsers(audience)(role, visibility));
}

export function allowWithoutSession(audience: Audience): ExpectedStatus {
  return (role, visibility) => (audience(role, visibility) ? 'success' : 404);
}

export interface RouteRequest {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
  /** Replaces the caller's session token. */
  token?: string;
}

export interface Expectation {
  status: ExpectedStatus;
  /**
   * Runs once for each role, so a request that consumes a record creates it here. For a signed-out
   * visitor, `caller` is the stranger and no token is sent.
   */
  prepareRequest?(scenario: Scenario, caller: TestGardener): RouteRequest | Promise<RouteRequest>;
  /** A text that the reply has for `audience`, and for nobody else. */
  contains?: { text: string; audience: Audience };
  /** The request changes follows or blocks, which are then reset. */
  changesRelations?: boolean;
  /** The route ignores the session, and `prepareRequest` gives each role its own credential. */
  hasOwnCredential?: boolean;
}

/** By method and OpenAPI path, such as `GET /plants/{id}`. */
export type Expectations = Record<string, Expectation>;

/** A route that acts on the caller's own data. */
export function expectAnyUser(prepareRequest?: Expectation['prepareRequest']): Expectation {
  return { status: allowUsers(isSignedIn), prepareRequest };
}

/** A request that names a record of the owner's. */
export function expectOwnerOnly(prepareRequest: Expectation['prepareRequest']): Expectation {
  return { status: allowUsers(isOwner), prepareRequest };
}
