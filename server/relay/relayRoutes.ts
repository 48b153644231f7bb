import { ApiError, createNotFoundError, relayBodySchema } from '@sconce/core/api';
import { commandResultSchema, createFailedResult, createOfflineResult } from '@sconce/core/model';
import type { Command } from '@sconce/core/model';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { RELAY_SEND_WINDOW_MS } from '../routing/router';

function selectHome(deviceHomeIds: string[], requestedHomeId: string | undefined): string {
  const [homeId, otherHomeId] = deviceHomeIds.filter(
    (id) => !requestedHomeId || id === requestedHomeId,
  );
  if (!homeId) throw createNotFoundError();
  if (otherHomeId)
    throw new ApiError(
      409,
      'ambiguous_home',
      'homeId: Required, because several homes hold this device.',
    );
  return homeId;
}

/** A command is forwarded once, and is never stored or resent. */
export const relayRoutes: Routes = async (app, { access, router }) => {
  app.post(
    '/relay/devices/:id/command',
    {
      // One slider drag is dozens of requests.
      config: { isUnlogged: true },
      schema: {
        params: z.object({ id: z.string() }),
        body: relayBodySchema,
        response: { 200: commandResultSchema },
      },
    },
    async ({ caller, params: { id: deviceId }, body }) => {
      const command = { property: body.property, value: body.value } as Command;
      const deadline = Math.min(body.deadline ?? Infinity, Date.now() + RELAY_SEND_WINDOW_MS);
      const deviceHomes = await access.getDeviceHomes(caller.userId);
      const homeId = selectHome(deviceHomes.get(deviceId) ?? [], body.homeId);
      if (Date.now() > deadline) return createFailedResult('timeout');
      const reply = await router.requestBridge(homeId, {
        type: 'command',
        deviceId,
        command,
        deadline,
      });
      return reply?.result ?? createOfflineResult('no_bridge');
    },
  );
};
