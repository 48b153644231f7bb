import { and, eq, inArray } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { bridges, homes } from '../database/schema';
import { logError } from '../http/errorHandler';
import type { ServerContext } from '../http/routes';

const SESSIONS_PER_QUERY = 1000;

interface RegisteredSession {
  homeId: string;
  tokenHash: string;
  peer: { revokeAccess(): void };
  checkRevision(homeRevision: number): void;
}

/** The bridges connected to this instance. It records their last contact and rechecks their tokens. */
export class BridgeRegistry {
  private readonly sessions = new Set<RegisteredSession>();

  constructor(private readonly context: ServerContext) {}

  addSession(session: RegisteredSession): void {
    this.sessions.add(session);
  }

  removeSession(session: RegisteredSession): void {
    if (!this.sessions.delete(session)) return;
    // The time of last contact is written first, because phones read it on this message.
    this.verifySessions([session])
      .catch((error) => logError(this.context.logger, error, 'last contact was not recorded'))
      .finally(() =>
        this.context.router.publish('home', session.homeId, { type: 'bridgeDisconnected' }),
      );
  }

  /** Records contact with each bridge, and ends the sessions whose token is no longer linked. */
  async verifySessions(sessions = [...this.sessions]): Promise<void> {
    for (const sessionChunk of chunk(sessions, SESSIONS_PER_QUERY)) {
      const tokenHashes = sessionChunk.map((session) => session.tokenHash);
      const rows = await this.context.database
        .update(bridges)
        .set({ lastSeenAt: new Date() })
        .from(homes)
        .where(and(eq(homes.id, bridges.homeId), inArray(bridges.tokenHash, tokenHashes)))
        .returning({ tokenHash: bridges.tokenHash, revision: homes.revision });
      const revisionByHash = new Map(rows.map((row) => [row.tokenHash, row.revision]));
      for (const session of sessionChunk) {
        const revision = revisionByHash.get(session.tokenHash);
        if (revision === undefined) session.peer.revokeAccess();
        else session.checkRevision(revision);
      }
    }
  }

  /** Call at shutdown, so that closing thousands of sockets does not start a query for each. */
  clearSessions(): void {
    this.sessions.clear();
  }
}
