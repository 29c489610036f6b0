import {
  confirmEmailSchema,
  emailCodeReceiptSchema,
  newEmailSchema,
  noContentSchema,
} from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { changeEmail, sendEmailChangeCode } from './email-change.service';

export const registerEmailChangeRoutes: RouteModule = (router, context) => {
  router.post(
    '/me/email-codes',
    { schema: { body: newEmailSchema, response: { 200: emailCodeReceiptSchema } } },
    ({ actor, body, ip }) => sendEmailChangeCode(context, actor, { ...body, ipAddress: ip }),
  );

  router.put(
    '/me/email',
    { schema: { body: confirmEmailSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await changeEmail(context, request.actor, request.body);
      return reply.status(204).send();
    },
  );
};
