import { inArray } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import { bridges } from '../database/schema';
import { logError } from '../http/errorHandler';
import type { ServerContext } from '../http/routes';

const SESSIONS_PER_QUERY = 1000;

interface RegisteredSession {
  homeId: string;
  tokenHash: string;
  peer: { revokeAccess(): void };
}

/** The bridges connected to this instance. It records their last contact and rechecks their tokens. */
export class BridgeRegistry {
  private readonly sessions = new Set<RegisteredSession>();

  constructor(
    private readonly context: ServerContext,
    private readonly logger: FastifyBaseLogger,
  ) {}

  addSession(session: RegisteredSession): void {
    this.sessions.add(session);
  }

  removeSession(session: RegisteredSession): void {
    if (!this.sessions.delete(session)) return;
    // The time of last contact is written first, because phones read it on this message.
    this.verifySessions([session])
      .catch((error) => logError(this.logger, error, 'last contact was not recorded'))
      .finally(() =>
        this.context.router.publish('home', session.homeId, { type: 'bridgeDisconnected' }),
      );
  }

  /** Records contact with each bridge, and ends the sessions whose token is no longer linked. */
  async verifySessions(sessions = [...this.sessions]): Promise<void> {
    for (const sessionChunk of chunk(sessions, SESSIONS_PER_QUERY)) {
      const rows = await this.context.database
        .update(bridges)
        .set({ lastSeenAt: new Date() })
        .where(
          inArray(
            bridges.tokenHash,
            sessionChunk.map((session) => session.tokenHash),
          ),
        )
        .returning({ tokenHash: bridges.tokenHash });
      const linkedHashes = new Set(rows.map((row) => row.tokenHash));
      for (const { tokenHash, peer } of sessionChunk) {
        if (!linkedHashes.has(tokenHash)) peer.revokeAccess();
      }
    }
  }

  /** Call at shutdown, so that closing thousands of sockets does not start a query for each. */
  clearSessions(): void {
    this.sessions.clear();
  }
}
