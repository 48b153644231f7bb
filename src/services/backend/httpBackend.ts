import {
  ApiError,
  authOptionsSchema,
  bridgeGrantSchema,
  bridgeReplySchema,
  errorReplySchema,
  issuedCodeSchema,
  joinReplySchema,
  memberListSchema,
  profileReplySchema,
  pullReplySchema,
  REALTIME_SOCKET_PATH,
  realtimeMessageSchema,
  ServerUnreachableError,
  sessionSchema,
} from '@sconce/core/api';
import type { PhoneMessage, RealtimeMessage } from '@sconce/core/api';
import { ServerSocket } from '@sconce/core/connection';
import type { WebSocketFactory } from '@sconce/core/connection';
import { commandResultSchema, RECORD_KIND_TABLE } from '@sconce/core/model';
import { historySeriesSchema } from '@sconce/core/readings';
import axios from 'axios';
import { z } from 'zod';
import { REQUEST_TIMEOUT_MS } from './backend';
import type { Backend } from './backend';

const NO_CONTENT = z.unknown();

interface CallOptions {
  token?: string;
  body?: object;
  timeoutMs?: number;
}

export function createHttpBackend(serverUrl: string, createWebSocket: WebSocketFactory): Backend {
  async function callServer<Reply>(
    method: 'GET' | 'POST' | 'PUT' | 'DELETE',
    path: string,
    replySchema: z.ZodType<Reply>,
    {
      token,
      body = method === 'POST' ? {} : undefined,
      timeoutMs = REQUEST_TIMEOUT_MS,
    }: CallOptions = {},
  ): Promise<Reply> {
    const response = await axios({
      method,
      url: serverUrl + path,
      data: body,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      timeout: timeoutMs,
      validateStatus: null,
    }).catch(() => {
      // An axios error holds the request, with its token or password, so it is not passed on.
      throw new ServerUnreachableError();
    });
    if (response.status < 300) {
      const reply = replySchema.safeParse(response.data);
      if (reply.success) return reply.data;
    }
    // Anything else that is not our error shape comes from a proxy or a captive portal.
    const refusal = errorReplySchema.safeParse(response.data).data;
    if (!refusal) throw new ServerUnreachableError();
    throw new ApiError(response.status, refusal.error, refusal.message, refusal.serverTime);
  }

  return {
    serverUrl,
    accounts: {
      getOptions: () => callServer('GET', '/auth/options', authOptionsSchema),
      signUp: (body) => callServer('POST', '/auth/sign-up', sessionSchema, { body }),
      signIn: (body) => callServer('POST', '/auth/sign-in', sessionSchema, { body }),
      signOut: (token) => callServer('POST', '/auth/sign-out', NO_CONTENT, { token }),
      getProfile: (token) => callServer('GET', '/me', profileReplySchema, { token }),
      changePassword: (token, body) =>
        callServer('POST', '/auth/change-password', NO_CONTENT, { token, body }),
      requestReset: (email) =>
        callServer('POST', '/auth/request-reset', NO_CONTENT, { body: { email } }),
      resetPassword: (body) => callServer('POST', '/auth/reset-password', sessionSchema, { body }),
      deleteAccount: (token, password) =>
        callServer('POST', '/auth/delete-account', NO_CONTENT, { token, body: { password } }),
    },
    sync: {
      pullChanges: (token, cursor) =>
        callServer('GET', `/sync?cursor=${cursor}`, pullReplySchema, { token }),
      putRecord: (token, kind, body) =>
        callServer('PUT', `/sync/${kind}`, RECORD_KIND_TABLE[kind].schema, { token, body }),
    },
    relay: {
      sendCommand: (token, deviceId, body, timeoutMs) =>
        callServer('POST', `/relay/devices/${deviceId}/command`, commandResultSchema, {
          token,
          body,
          timeoutMs,
        }),
    },
    realtime: {
      openSocket: (token, handlers) =>
        new ServerSocket<RealtimeMessage, PhoneMessage>({
          createWebSocket,
          serverUrl,
          path: REALTIME_SOCKET_PATH,
          schema: realtimeMessageSchema,
          token,
          handlers,
        }),
    },
    homes: {
      createInvite: (token, homeId) =>
        callServer('POST', `/homes/${homeId}/invites`, issuedCodeSchema, { token }),
      acceptInvite: (token, code) =>
        callServer('POST', '/invites/accept', joinReplySchema, { token, body: { code } }),
      listMembers: (token, homeId) =>
        callServer('GET', `/homes/${homeId}/members`, memberListSchema, { token }),
      removeMember: (token, homeId, userId) =>
        callServer('DELETE', `/homes/${homeId}/members/${userId}`, NO_CONTENT, { token }),
      getBridge: (token, homeId) =>
        callServer('GET', `/homes/${homeId}/bridge`, bridgeReplySchema, { token }),
      createBridgeCode: (token, homeId) =>
        callServer('POST', `/homes/${homeId}/bridge/codes`, issuedCodeSchema, { token }),
      linkBridge: (code) =>
        callServer('POST', '/bridge/link', bridgeGrantSchema, { body: { code } }),
      unlinkBridge: (token, homeId) =>
        callServer('DELETE', `/homes/${homeId}/bridge`, NO_CONTENT, { token }),
      getHistory: (token, homeId, deviceId, dayCount) =>
        callServer(
          'GET',
          `/homes/${homeId}/devices/${deviceId}/history?days=${dayCount}`,
          historySeriesSchema,
          { token },
        ),
    },
  };
}
