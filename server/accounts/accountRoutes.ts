import {
  ApiError,
  changePasswordBodySchema,
  createUnauthorizedError,
  deleteAccountBodySchema,
  profileReplySchema,
} from '@sconce/core/api';
import { and, eq, ne } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { runTransaction } from '../database/connection';
import {
  codes,
  deletedAccountSessions,
  homes,
  memberships,
  sessions,
  users,
} from '../database/schema';
import { RATE_LIMITED } from '../http/routes';
import type { Routes } from '../http/routes';
import { hashPassword, verifyCredentials } from './credentials';

export const accountRoutes: Routes = async (app, { database, access, router }) => {
  async function getEmail(userId: string): Promise<string> {
    const [user] = await database.select().from(users).where(eq(users.id, userId));
    if (!user) throw createUnauthorizedError();
    return user.email;
  }

  async function assertPassword(userId: string, password: string): Promise<void> {
    if (await verifyCredentials(database, await getEmail(userId), password)) return;
    throw new ApiError(403, 'wrong_password', 'That password isn’t right.');
  }

  app.get('/me', { schema: { response: { 200: profileReplySchema } } }, async ({ caller }) => ({
    userId: caller.userId,
    email: await getEmail(caller.userId),
  }));

  app.post('/auth/sign-out', async ({ caller }, reply) => {
    await database.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
    await access.invalidateUsers([caller.userId]);
    return reply.code(204).send();
  });

  app.post(
    '/auth/change-password',
    { ...RATE_LIMITED, schema: { body: changePasswordBodySchema } },
    async ({ caller: { userId, tokenHash }, body }, reply) => {
      await assertPassword(userId, body.currentPassword);
      const passwordHash = await hashPassword(body.newPassword);
      await runTransaction(database, async (transaction) => {
        await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
        await transaction
          .delete(sessions)
          .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, tokenHash)));
        await transaction
          .delete(codes)
          .where(and(eq(codes.userId, userId), eq(codes.purpose, 'reset')));
      });
      await access.invalidateUsers([userId]);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/delete-account',
    { ...RATE_LIMITED, schema: { body: deleteAccountBodySchema } },
    async ({ caller: { userId }, body }, reply) => {
      await assertPassword(userId, body.password);
      const affectedMemberships = await database
        .select({ homeId: memberships.homeId, userId: memberships.userId })
        .from(homes)
        .innerJoin(memberships, eq(memberships.homeId, homes.id))
        .where(eq(homes.ownerId, userId));
      await runTransaction(database, async (transaction) => {
        const tokenHashes = transaction
          .select({ tokenHash: sessions.tokenHash })
          .from(sessions)
          .where(eq(sessions.userId, userId));
        await transaction.insert(deletedAccountSessions).select(tokenHashes).onConflictDoNothing();
        // Foreign keys cascade to the sessions, the owned homes and everything in them.
        await transaction.delete(users).where(eq(users.id, userId));
      });
      await access.invalidateUsers(uniq([userId, ...affectedMemberships.map((row) => row.userId)]));
      for (const homeId of uniq(affectedMemberships.map((row) => row.homeId))) {
        router.publish('home', homeId, { type: 'bridgeGrantChanged' });
      }
      return reply.code(204).send();
    },
  );
};
