import {
  ApiError,
  codeBodySchema,
  homeParamsSchema,
  issuedCodeSchema,
  joinReplySchema,
  memberListSchema,
} from '@sconce/core/api';
import type { Member } from '@sconce/core/api';
import { idSchema } from '@sconce/core/model';
import { and, eq } from 'drizzle-orm';
import { assertRole } from '../access/accessControl';
import { clearAttempts, countAttempt } from '../access/attempts';
import { issueCode, redeemHomeCode } from '../access/codes';
import { runTransaction } from '../database/connection';
import { homes, memberships, users } from '../database/schema';
import { RATE_LIMITED } from '../http/routes';
import type { Routes } from '../http/routes';
import { assertHomeCapacity } from '../sync/limits';

export const sharingRoutes: Routes = async (app, { database, access }) => {
  app.post(
    '/homes/:homeId/invites',
    { ...RATE_LIMITED, schema: { params: homeParamsSchema, response: { 200: issuedCodeSchema } } },
    ({ caller, params: { homeId } }) => {
      assertRole(caller, homeId, 'owner');
      return issueCode(database, { purpose: 'invite', userId: caller.userId, homeId });
    },
  );

  app.post(
    '/invites/accept',
    { ...RATE_LIMITED, schema: { body: codeBodySchema, response: { 200: joinReplySchema } } },
    async ({ caller: { userId, roleByHome }, body }) => {
      await countAttempt(database, 'inviteCode', userId);
      const joinedHome = await runTransaction(database, async (transaction) => {
        const homeId = await redeemHomeCode(transaction, 'invite', body.code);
        if (roleByHome.has(homeId))
          throw new ApiError(409, 'already_member', 'You’re already in that home.');
        await assertHomeCapacity(transaction, userId);
        await transaction.insert(memberships).values({ userId, homeId }).onConflictDoNothing();
        await clearAttempts(transaction, 'inviteCode', userId);
        return { homeId };
      });
      await access.invalidateUsers([userId]);
      return joinedHome;
    },
  );

  app.get(
    '/homes/:homeId/members',
    { schema: { params: homeParamsSchema, response: { 200: memberListSchema } } },
    async ({ caller, params: { homeId } }) => {
      assertRole(caller, homeId, 'member');
      const rows = await database
        .select({ userId: users.id, email: users.email, ownerId: homes.ownerId })
        .from(memberships)
        .innerJoin(users, eq(users.id, memberships.userId))
        .innerJoin(homes, eq(homes.id, memberships.homeId))
        .where(eq(memberships.homeId, homeId))
        .orderBy(users.email);
      return rows.map(({ userId, email, ownerId }): Member => ({
        userId,
        email,
        role: userId === ownerId ? 'owner' : 'member',
      }));
    },
  );

  // The owner removes a member, or a member leaves.
  app.delete(
    '/homes/:homeId/members/:userId',
    { schema: { params: homeParamsSchema.extend({ userId: idSchema }) } },
    async ({ caller, params: { homeId, userId } }, reply) => {
      const isLeaving = userId === caller.userId;
      assertRole(caller, homeId, isLeaving ? 'member' : 'owner');
      if (isLeaving && caller.roleByHome.get(homeId) === 'owner') {
        throw new ApiError(
          409,
          'owner_cannot_leave',
          'The owner can’t leave a home. Delete it instead.',
        );
      }
      await database
        .delete(memberships)
        .where(and(eq(memberships.homeId, homeId), eq(memberships.userId, userId)));
      await access.invalidateUsers([userId]);
      return reply.code(204).send();
    },
  );
};
