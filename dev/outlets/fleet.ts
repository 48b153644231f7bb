import { EventEmitter } from 'node:events';
import type { OutletSpec } from './outletSpec';
import { SimulatedOutlet } from './simulatedOutlet';

/** What mDNS would say about an outlet. */
export interface FleetAnnouncement {
  serial: string;
  lanHost: string;
  discriminator: number | null;
  matterPaired: boolean;
}

export class Fleet extends EventEmitter<{ change: [] }> {
  readonly outlets: SimulatedOutlet[] = [];

  async addOutlet(spec: OutletSpec): Promise<SimulatedOutlet> {
    const outlet = new SimulatedOutlet(spec);
    this.outlets.push(outlet);
    outlet.on('change', () => this.emit('change'));
    await outlet.start();
    return outlet;
  }

  addOutlets(specs: OutletSpec[]): Promise<SimulatedOutlet[]> {
    return Promise.all(specs.map((spec) => this.addOutlet(spec)));
  }

  async replaceOutlets(specs: OutletSpec[]): Promise<void> {
    this.stop();
    this.outlets.length = 0;
    await this.addOutlets(specs);
  }

  getOutlet(serial: string): SimulatedOutlet {
    const outlet = this.outlets.find((candidate) => candidate.serial === serial);
    if (!outlet)
      throw Object.assign(new Error(`No outlet has serial ${serial}`), { statusCode: 404 });
    return outlet;
  }

  listAnnouncements(transports = ['ws', 'tcp']): FleetAnnouncement[] {
    return this.outlets
      .filter(({ server, transport }) => server.isListening && transports.includes(transport))
      .map(({ serial, lanHost, discriminator, conditions }) => ({
        serial,
        lanHost,
        discriminator: conditions.isPairing ? discriminator : null,
        matterPaired: conditions.isMatterPaired,
      }));
  }

  stop(): void {
    this.outlets.forEach((outlet) => outlet.stop());
  }
}
