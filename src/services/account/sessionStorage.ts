import { sessionSchema } from '@sconce/core/api';
import { parseJson } from '@sconce/core/model';
import type { DocumentFormat, DocumentStore } from '@sconce/core/storage';
import { z } from 'zod';
import type { AccountState } from '../../stores';
import type { SecretStorage } from '../../types/platform';

const SESSION_KEY = 'session';
const ACCOUNT_KEY = 'account';

const accountSchema = z.object({
  isSignedIn: z.boolean(),
  email: z.string().nullable(),
  isSessionRevoked: z.boolean(),
});
const ACCOUNT_FORMAT: DocumentFormat<z.infer<typeof accountSchema>> = {
  schema: accountSchema,
  migrations: [],
};

/** Keeps the token and user id in the secure store, and the rest of the account in a document. */
export class SessionStorage {
  constructor(
    private readonly secrets: SecretStorage,
    private readonly documents: DocumentStore,
  ) {}

  async loadAccount(): Promise<AccountState> {
    const account = await this.documents.load(ACCOUNT_KEY, ACCOUNT_FORMAT);
    // The secure store outlives an iOS reinstall, so its session counts only with the document.
    const sessionText = account?.isSignedIn
      ? await this.secrets.getItem(SESSION_KEY).catch(() => null)
      : null;
    return {
      session: parseJson(sessionSchema, sessionText ?? '') ?? null,
      email: account?.email ?? null,
      isSessionRevoked: account?.isSessionRevoked ?? false,
    };
  }

  async saveAccount({ session, email, isSessionRevoked }: AccountState): Promise<void> {
    this.documents.save(ACCOUNT_KEY, ACCOUNT_FORMAT, {
      isSignedIn: session !== null,
      email,
      isSessionRevoked,
    });
    if (session) await this.secrets.setItem(SESSION_KEY, JSON.stringify(session));
    else await this.secrets.removeItem(SESSION_KEY);
  }
}
