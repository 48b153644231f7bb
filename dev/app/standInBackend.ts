import {
  ApiError,
  createUnauthorizedError,
  createWrongCredentialsError,
  ServerUnreachableError,
  signInBodySchema,
} from '@sconce/core/api';
import { delay, isEqual } from 'es-toolkit';
import { REQUEST_TIMEOUT_MS } from '../../src/services/backend';
import type { AccountsApi, Backend } from '../../src/services/backend';
import { MemoryServer } from '../../test/stand-ins/memoryServer';
import type { PhoneSettings } from '../panel/phoneEnvironment';
import { TEST_LOGIN } from '../testLogin';

const TEST_SESSION = { token: 'stand-in-token', userId: 'stand-in-user' };

async function rejectUnsupported(): Promise<never> {
  throw new ApiError(501, 'unsupported', 'The stand-in can’t do that. Choose the real server.');
}

/** Accounts with a fixed token for the test user, in front of the in-memory server. */
export function createStandInBackend(
  getSettings: () => Pick<PhoneSettings, 'standInSignIn' | 'standInResults'>,
): Backend {
  let isSignedOut = false;
  const findUserId = (token: string): string | undefined =>
    token === TEST_SESSION.token && !isSignedOut && getSettings().standInSignIn !== 'refuse'
      ? TEST_SESSION.userId
      : undefined;

  const accounts: AccountsApi = {
    getOptions: async () => ({ canResetPassword: false }),
    async signIn(credentials) {
      const behaviour = getSettings().standInSignIn;
      if (behaviour === 'timeout') {
        await delay(REQUEST_TIMEOUT_MS);
        throw new ServerUnreachableError();
      }
      if (behaviour === 'refuse' || !isEqual(signInBodySchema.parse(credentials), TEST_LOGIN))
        throw createWrongCredentialsError();
      isSignedOut = false;
      return TEST_SESSION;
    },
    async signOut() {
      isSignedOut = true;
    },
    async getProfile(token) {
      const userId = findUserId(token);
      if (!userId) throw createUnauthorizedError();
      return { userId, email: TEST_LOGIN.email };
    },
    signUp: rejectUnsupported,
    changePassword: rejectUnsupported,
    requestReset: rejectUnsupported,
    resetPassword: rejectUnsupported,
    deleteAccount: rejectUnsupported,
  };

  const server = new MemoryServer({
    findUserId,
    chooseResult: (deviceId) => ({ result: getSettings().standInResults[deviceId] ?? 'ok' }),
  });
  return {
    serverUrl: 'memory:',
    accounts,
    sync: server,
    relay: server,
    realtime: server,
    homes: {
      createInvite: rejectUnsupported,
      acceptInvite: rejectUnsupported,
      listMembers: rejectUnsupported,
      removeMember: rejectUnsupported,
      getBridge: rejectUnsupported,
      createBridgeCode: rejectUnsupported,
      linkBridge: rejectUnsupported,
      unlinkBridge: rejectUnsupported,
      getHistory: rejectUnsupported,
    },
  };
}
