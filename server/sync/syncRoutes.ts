import { pullQuerySchema, pullReplySchema } from '@sconce/core/api';
import { getHomeId, RECORD_KIND_TABLE, RECORD_KINDS } from '@sconce/core/model';
import type { RecordKind, SyncedRecord } from '@sconce/core/model';
import { assertNoFutureStamp } from '@sconce/core/sync';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { runTransaction } from '../database/connection';
import { memberships } from '../database/schema';
import type { Routes } from '../http/routes';
import { readChanges } from './readChanges';
import { writeRecord } from './writeRecord';
import type { WriteOutcome } from './writeRecord';

export const syncRoutes: Routes = async (app, { database, access, router }) => {
  /** A repeated write is announced again, because its first announcement may have failed. */
  async function announceWrite(kind: RecordKind, { winner, change }: WriteOutcome): Promise<void> {
    const homeId = getHomeId(winner);
    if (change !== 'content' && (kind === 'homes' || kind === 'devices')) {
      const members = await database
        .select()
        .from(memberships)
        .where(eq(memberships.homeId, homeId));
      await access.invalidateUsers(members.map((member) => member.userId));
    }
    router.publish('home', homeId, { type: 'recordChanged', kind });
    if (kind === 'homes' && winner.deletedAt)
      router.publish('home', homeId, { type: 'bridgeGrantChanged' });
  }

  app.get(
    '/sync',
    { schema: { querystring: pullQuerySchema, response: { 200: pullReplySchema } } },
    ({ caller, query }) => readChanges(database, caller.userId, query.cursor),
  );

  for (const kind of RECORD_KINDS) {
    const schema: z.ZodType<SyncedRecord> = RECORD_KIND_TABLE[kind].schema;
    app.put(
      `/sync/${kind}`,
      { schema: { body: schema, response: { 200: schema } } },
      async ({ caller, body }) => {
        assertNoFutureStamp(body, Date.now());
        const outcome = await runTransaction(database, (transaction) =>
          writeRecord(transaction, caller.userId, kind, body),
        );
        await announceWrite(kind, outcome);
        return outcome.winner;
      },
    );
  }
};
