import { randomInt } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { attempt } from 'es-toolkit';
import { applyWrite, getReadArgs, wireRequestSchema, WRITE_CALLBACKS } from './callbacks';
import type { WireRequest } from './callbacks';
import { Faceplate } from './faceplate';
import { outletConditionsSchema } from './outletSpec';
import type { FirmwareVersions, OutletConditions, OutletSpec, SensorValues } from './outletSpec';
import { WireServer } from './wireServer';
import type { FrameSender } from './wireServer';

const DEFAULT_CONDITIONS: OutletConditions = {
  power: 'on',
  delayMs: 0,
  isPairing: false,
  isMatterPaired: false,
  isRefusingWrites: false,
  updateOutcome: 'succeed',
};
const MAX_LOGGED_WRITES = 1000;
const CLIENT_WAIT_MS = 3000;

/** One outlet on a real loopback socket. It shares no code with the app's side of the protocol. */
export class SimulatedOutlet extends EventEmitter<{ change: []; write: [WireRequest['payload']] }> {
  readonly serial: string;
  readonly transport: 'ws' | 'tcp';
  readonly revision: 'A' | 'B';
  readonly discriminator: number;
  readonly updateStepMs: number;
  readonly server: WireServer;
  readonly firmware: FirmwareVersions = { mcu: '1.2.0', faceplate: '2.0.4' };
  readonly availableFirmware: FirmwareVersions;
  /** The most recent write requests, oldest first. */
  readonly writes: WireRequest['payload'][] = [];
  conditions: OutletConditions;
  faceplate: Faceplate;
  isFaceplateAttached = true;
  sockets = [false, false];
  updateProgress: number | null = null;

  private sensorTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(private readonly spec: OutletSpec) {
    super();
    this.serial = spec.serial;
    this.transport = spec.transport ?? 'ws';
    this.revision = spec.revision ?? (this.transport === 'ws' ? 'A' : 'B');
    this.discriminator = spec.discriminator ?? 3840;
    this.updateStepMs = spec.updateStepMs ?? 500;
    this.availableFirmware = { ...this.firmware, ...spec.availableFirmware };
    this.conditions = outletConditionsSchema.parse({ ...DEFAULT_CONDITIONS, ...spec });
    this.faceplate = new Faceplate(spec);
    this.server = new WireServer(spec.port ?? 0, {
      transport: this.transport,
      isSilent: () => this.conditions.power === 'silent',
      onRequest: (text, sendReply) => void this.handleRequest(text, sendReply),
    });
  }

  get lanHost(): string {
    return `127.0.0.1:${this.server.port}`;
  }

  async start(): Promise<void> {
    // Listens first, so that an outlet that starts unplugged has a port too.
    await this.server.listen();
    await this.setConditions({});
    const intervalMs = this.spec.sensorIntervalMs ?? 3000;
    const pushSensors = (): void => {
      this.pushState(11);
      this.sensorTimer = setTimeout(pushSensors, intervalMs);
    };
    this.sensorTimer = setTimeout(pushSensors, intervalMs + randomInt(intervalMs));
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.sensorTimer);
    this.server.close();
  }

  async setConditions(changes: Partial<OutletConditions>): Promise<void> {
    this.conditions = { ...this.conditions, ...changes };
    if (this.conditions.power === 'unplugged' || this.isStopped) this.server.close();
    else await this.server.listen();
    this.emit('change');
  }

  /** A `port` of 0 restarts the outlet at a new address. */
  async restart(downtimeMs: number, port = this.server.port): Promise<void> {
    this.server.close();
    this.emit('change');
    await delay(downtimeMs);
    this.server.port = port;
    await this.setConditions({});
  }

  async waitForClient(): Promise<void> {
    const deadlineMs = Date.now() + CLIENT_WAIT_MS;
    while (this.server.clientCount === 0 && Date.now() < deadlineMs) await delay(50);
  }

  setSensors(values: SensorValues): void {
    this.faceplate.sensors.setValues(values);
    this.pushState(11);
    const hasSwitched = 'presence' in values && this.faceplate.followPresence();
    if (this.faceplate.adaptBrightness() || hasSwitched) this.pushState(15);
  }

  pressButton(): void {
    if (this.faceplate.preferences.capacitiveCtrl === 0) return;
    const isAnyOn = this.sockets.includes(true);
    this.sockets = [!isAnyOn, !isAnyOn];
    this.pushState(9);
  }

  setFaceplateAttached(isAttached: boolean): void {
    this.isFaceplateAttached = isAttached;
    this.pushState(12);
  }

  swapFaceplate(model: OutletSpec['model']): void {
    this.faceplate = new Faceplate({ serial: this.serial, model });
    this.setFaceplateAttached(true);
  }

  setUpdateProgress(percent: number | null): void {
    this.updateProgress = percent;
    this.emit('change');
  }

  pushState(callbackName: number): void {
    const callbackArgs = getReadArgs(this, callbackName);
    if (callbackArgs) this.pushFrame(callbackName, callbackArgs);
    this.emit('change');
  }

  pushFrame(
    callbackName: number,
    callbackArgs: unknown,
    packetID = randomInt(100_000, 1_000_000),
  ): void {
    this.server.broadcast(
      JSON.stringify({ sn: this.serial, packetID, payload: { callbackName, callbackArgs } }),
    );
  }

  private async handleRequest(text: string, sendReply: FrameSender): Promise<void> {
    const [, request] = attempt(() => wireRequestSchema.parse(JSON.parse(text)));
    if (!request) return;
    if (this.conditions.delayMs > 0) await delay(this.conditions.delayMs);
    const reply = this.buildReply(request);
    if (reply) sendReply(JSON.stringify({ sn: this.serial, packetID: request.packetID, ...reply }));
  }

  private buildReply(request: WireRequest): object | null {
    const { callbackName } = request.payload;
    if (WRITE_CALLBACKS.includes(callbackName)) {
      if (this.writes.push(request.payload) > MAX_LOGGED_WRITES) this.writes.shift();
      const PUBACK = applyWrite(this, request);
      this.emit('write', request.payload);
      this.emit('change');
      return PUBACK === null ? null : { PUBACK };
    }
    const callbackArgs = getReadArgs(this, callbackName);
    if (callbackArgs === undefined) return { PUBACK: 0 };
    // The reply to callback 12 has no PUBACK.
    return { ...(callbackName !== 12 && { PUBACK: 1 }), payload: { callbackName, callbackArgs } };
  }
}
