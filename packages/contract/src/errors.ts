import { z } from 'zod';

/** Every error code of the API with its HTTP status. The app translates the code. */
export const ERROR_STATUS_BY_CODE = {
  invalidRequest: 400,
  unauthorized: 401,
  forbidden: 403,
  notFound: 404,
  bodyTooLarge: 413,
  appOutdated: 426,
  rateLimited: 429,
  internalError: 500,
  databaseUnavailable: 503,
  serverBusy: 503,

  invalidAuthorizationCode: 400,
  mailUnavailable: 503,
  invalidEmail: 400,
  wrongCode: 400,
  expiredCode: 400,
  emailTaken: 409,

  gardenRequired: 409,
  gardenExists: 409,
  plantLimitReached: 409,

  dateInFuture: 400,
  dateInPast: 400,
  taskClosed: 409,
  undoExpired: 409,

  photoTooLarge: 413,
  photoFormatUnsupported: 415,
  photoIsHeic: 415,
  photoUnreadable: 422,
  mediaStoreUnavailable: 503,
  storageFull: 409,

  renderLimitReached: 409,
  reelNotReady: 409,
  reelPhotosDeleted: 409,

  rulesNotAccepted: 409,
  accountSuspended: 403,
  listingClosed: 409,
  dateAfterExpiry: 400,

  analysisFailed: 502,
  assistantNotConfigured: 503,
  recognizerLoading: 503,
  recognizerUnavailable: 503,
  plantNotLiving: 409,
  diagnosisResolved: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_BY_CODE) as ErrorCode[]),
  message: z.string(),
});
