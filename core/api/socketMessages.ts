import { z } from 'zod';
import {
  commandResultSchema,
  commandSchema,
  deviceEventSchema,
  deviceIdSchema,
  idSchema,
  lanHostSchema,
  socketNumberSchema,
  timestampSchema,
} from '../model';
import { historySeriesSchema } from '../readings';

export const REALTIME_SOCKET_PATH = '/realtime';
export const BRIDGE_SOCKET_PATH = '/bridge/socket';
export const ACCESS_REVOKED_CLOSE_CODE = 4401;

// The token travels in the first message because URLs end up in proxy logs.
export const handshakeMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: z.string().max(200), sentAt: z.number() }),
  z.object({ type: z.literal('ping'), sentAt: z.number() }),
]);
export type HandshakeMessage = z.infer<typeof handshakeMessageSchema>;

/** Answers both `hello` and `ping`, echoing `sentAt`. */
const pongSchema = z.object({
  type: z.literal('pong'),
  sentAt: z.number(),
  serverTime: z.number(),
});
export type PongMessage = z.infer<typeof pongSchema>;

export const phoneMessageSchema = z.discriminatedUnion('type', [
  ...handshakeMessageSchema.options,
  z.object({ type: z.literal('watch'), homeId: idSchema.nullable() }),
]);
export type PhoneMessage = Exclude<z.infer<typeof phoneMessageSchema>, HandshakeMessage>;

export const bridgeStatusSchema = z.object({
  state: z.enum(['unlinked', 'online', 'offline']),
  lastSeen: timestampSchema.nullable(),
});
export type BridgeStatus = z.infer<typeof bridgeStatusSchema>;

export const realtimeMessageSchema = z.discriminatedUnion('type', [
  pongSchema,
  z.object({ type: z.literal('syncChanged'), homeId: idSchema }),
  /** The first reply to `watch`. It is sent again whenever the bridge's status changes. */
  z.object({
    type: z.literal('snapshot'),
    homeId: idSchema,
    bridge: bridgeStatusSchema,
    events: z.array(deviceEventSchema),
  }),
  ...deviceEventSchema.options,
]);
export type RealtimeMessage = Exclude<z.infer<typeof realtimeMessageSchema>, PongMessage>;

export const hubDeviceSchema = z.object({
  id: deviceIdSchema,
  /** A hint. The hub prefers an address that it has discovered or confirmed. */
  lanHost: lanHostSchema.nullable(),
  keepOnSockets: z.array(socketNumberSchema),
});
export type HubDevice = z.infer<typeof hubDeviceSchema>;

export const messageToBridgeSchema = z.discriminatedUnion('type', [
  pongSchema,
  z.object({ type: z.literal('devices'), devices: z.array(hubDeviceSchema) }),
  z.object({ type: z.literal('watched'), isWatched: z.boolean() }),
  z.object({ type: z.literal('getSnapshot'), requestId: z.int() }),
  z.object({
    type: z.literal('command'),
    requestId: z.int(),
    deviceId: deviceIdSchema,
    command: commandSchema,
    /** Epoch milliseconds on the server's clock. */
    deadline: z.number(),
  }),
  z.object({ type: z.literal('historyStored'), uploadId: z.int() }),
]);
export type MessageToBridge = Exclude<z.infer<typeof messageToBridgeSchema>, PongMessage>;

export const deviceHistorySchema = z.object({
  deviceId: deviceIdSchema,
  series: historySeriesSchema,
});
export type DeviceHistory = z.infer<typeof deviceHistorySchema>;

export const MAX_HISTORIES_PER_UPLOAD = 50;

export const messageFromBridgeSchema = z.discriminatedUnion('type', [
  ...handshakeMessageSchema.options,
  z.object({ type: z.literal('result'), requestId: z.int(), result: commandResultSchema }),
  z.object({ type: z.literal('snapshot'), requestId: z.int(), events: z.array(deviceEventSchema) }),
  z.object({ type: z.literal('event'), event: deviceEventSchema }),
  z.object({
    type: z.literal('history'),
    uploadId: z.int(),
    histories: z.array(deviceHistorySchema).max(MAX_HISTORIES_PER_UPLOAD),
  }),
]);
export type MessageFromBridge = Exclude<z.infer<typeof messageFromBridgeSchema>, HandshakeMessage>;
