import {
  authOptionsSchema,
  requestResetBodySchema,
  resetPasswordBodySchema,
  sessionSchema,
} from '@sconce/core/api';
import { eq, inArray } from 'drizzle-orm';
import { clearAttempts, countAttempt } from '../access/attempts';
import {
  CODE_LIFETIME_MINUTES,
  createWrongCodeError,
  issueCode,
  redeemCode,
} from '../access/codes';
import { runTransaction } from '../database/connection';
import { bridges, codes, homes, sessions, users } from '../database/schema';
import { logError } from '../http/errorHandler';
import { RATE_LIMITED } from '../http/routes';
import type { Routes } from '../http/routes';
import { createSession, findUserByEmail, hashPassword } from './credentials';
import type { Mail } from './mailer';

function buildResetMail(to: string, code: string): Mail {
  const text = [
    `Your Sconce code is ${code}`,
    `Enter it in the app within ${CODE_LIFETIME_MINUTES.reset} minutes to choose a new password.`,
    'If you didn’t ask for it, ignore this message. Your password stays the same.',
  ].join('\n\n');
  return { to, subject: 'Reset your Sconce password', text };
}

export const resetRoutes: Routes = async (app, { database, access, router, mailer, logger }) => {
  app.get('/auth/options', { schema: { response: { 200: authOptionsSchema } } }, () => ({
    canResetPassword: mailer !== null,
  }));
  if (!mailer) return;

  app.post(
    '/auth/request-reset',
    { ...RATE_LIMITED, schema: { body: requestResetBodySchema } },
    async ({ body: { email } }, reply) => {
      await countAttempt(database, 'resetRequest', email);
      const user = await findUserByEmail(database, email);
      if (user) {
        // Not awaited, so that the reply is the same whether or not the account exists.
        issueCode(database, { purpose: 'reset', userId: user.id, homeId: null })
          .then(({ code }) => mailer.sendMail(buildResetMail(email, code)))
          .catch((error) => logError(logger, error, 'reset mail was not sent'));
      }
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/reset-password',
    {
      ...RATE_LIMITED,
      schema: { body: resetPasswordBodySchema, response: { 200: sessionSchema } },
    },
    async ({ body: { email, code, newPassword } }) => {
      await countAttempt(database, 'resetCode', email);
      const { session, unlinkedBridges } = await runTransaction(database, async (transaction) => {
        const { userId } = await redeemCode(transaction, 'reset', code);
        if (userId !== (await findUserByEmail(transaction, email))?.id)
          throw createWrongCodeError();
        const passwordHash = await hashPassword(newPassword);
        await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
        await clearAttempts(transaction, 'password', email);

        // Whoever knew the old password may hold sessions, codes and bridges.
        await transaction.delete(sessions).where(eq(sessions.userId, userId));
        await transaction.delete(codes).where(eq(codes.userId, userId));
        const ownedHomeIds = transaction
          .select({ id: homes.id })
          .from(homes)
          .where(eq(homes.ownerId, userId));
        return {
          unlinkedBridges: await transaction
            .delete(bridges)
            .where(inArray(bridges.homeId, ownedHomeIds))
            .returning(),
          session: await createSession(transaction, userId),
        };
      });
      await access.invalidateUsers([session.userId]);
      for (const { homeId } of unlinkedBridges)
        router.publish('home', homeId, { type: 'bridgeGrantChanged' });
      return session;
    },
  );
};
