import { aboutQuerySchema, aboutSchema } from '../about';
import {
  confirmEmailSchema,
  createSessionSchema,
  emailCodeReceiptSchema,
  newEmailSchema,
  revocationSchema,
  sessionSchema,
} from '../auth';
import { photoSchema, storageUsageSchema, updatePhotoSchema } from '../photo';
import { updateUserSchema, userSchema } from '../user';
import type { RouteTable } from './route-definition';

export const ACCOUNT_ROUTES = {
  'GET /about': { query: aboutQuerySchema, reply: aboutSchema },
  'POST /auth/session': { body: createSessionSchema, reply: sessionSchema },
  'POST /auth/logout': {},
  'POST /auth/revocations': { body: revocationSchema },
  'GET /me': { reply: userSchema },
  'PATCH /me': { body: updateUserSchema, reply: userSchema },
  'DELETE /me': {},
  'POST /me/email-codes': { body: newEmailSchema, reply: emailCodeReceiptSchema },
  'PUT /me/email': { body: confirmEmailSchema },
  'DELETE /me/other-sessions': {},
  'PUT /me/community-rules': { reply: userSchema },
  'GET /me/storage': { reply: storageUsageSchema },
  'POST /media': { isMultipart: true, reply: photoSchema },
  'PATCH /media/:id': { body: updatePhotoSchema, reply: photoSchema },
} satisfies RouteTable;
