import { capabilitySchema, createDefaultState, FIRMWARE_COMPONENTS } from '../model';
import type { Capability, DeviceState, FirmwareVersions } from '../model';
import { decodeColorFrame } from './colorFrame';
import type { Faceplate, OutletMemory } from './memory';
import type { InfoReport, OutletReport } from './reports';
import type { OutletTimings } from './timings';

export function applyReportToState(state: DeviceState, report: OutletReport): DeviceState {
  switch (report.type) {
    case 'sockets':
      return { ...state, socket1On: report.socket1On, socket2On: report.socket2On };
    case 'config':
      return { ...state, ...report.settings };
    case 'nightlight':
      return {
        ...state,
        nightOn: report.isOn && (report.brightness > 0 || state.adaptive.enabled),
        brightness:
          report.brightness || (report.isOn && state.adaptive.enabled ? 1 : state.brightness),
      };
    case 'color':
      return decodeColorFrame(report.frame, state);
    default:
      return state;
  }
}

function listReportedCapabilities(report: OutletReport): Capability[] {
  switch (report.type) {
    case 'config':
      return capabilitySchema.options.filter((capability) => capability in report.settings);
    case 'sensors':
      return report.samples.map((sample) => sample.kind);
    case 'nightlight':
      return ['light'];
    case 'color':
      return ['light', 'color'];
    default:
      return [];
  }
}

/**
 * The confirmed state of one outlet, built from its reports. Capabilities accumulate per faceplate:
 * a reboot keeps them, and a swap or a removal clears them.
 */
export class OutletMirror {
  state = createDefaultState();
  firmware: FirmwareVersions = {};
  availableFirmware: FirmwareVersions = {};
  faceplate?: Faceplate;
  isFaceplateOnline = false;

  private faceplateAbsentSinceMs?: number;

  constructor(
    private readonly timings: OutletTimings,
    private readonly isUpdating: () => boolean,
  ) {}

  restore(memory: OutletMemory): void {
    this.faceplate = memory.faceplate;
    this.state = { ...this.state, ...memory.light };
    this.availableFirmware = memory.availableFirmware ?? {};
  }

  applyReport(report: OutletReport): void {
    if (report.type === 'info') this.applyInfo(report);
    if (report.type === 'updates') {
      this.applyVersions(report.installed);
      this.availableFirmware = report.available;
    }
    this.state = applyReportToState(this.state, report);
    this.addCapabilities(listReportedCapabilities(report));
  }

  private addCapabilities(reported: Capability[]): void {
    const { faceplate } = this;
    if (!faceplate || reported.every((name) => faceplate.capabilities.includes(name))) return;
    const capabilities = capabilitySchema.options.filter(
      (name) => reported.includes(name) || faceplate.capabilities.includes(name),
    );
    this.faceplate = { ...faceplate, capabilities };
  }

  private applyInfo({ faceplate, firmware }: InfoReport): void {
    this.isFaceplateOnline = faceplate?.isOnline ?? false;
    if (faceplate) {
      this.faceplateAbsentSinceMs = undefined;
      const { serial, model, isOnline } = faceplate;
      const isSame = serial === this.faceplate?.serial && model === this.faceplate?.model;
      if (!isSame && (isOnline || !this.faceplate)) {
        this.replaceFaceplate({ serial, model, capabilities: [] });
      }
    } else if (this.faceplate && !this.isUpdating()) {
      this.faceplateAbsentSinceMs ??= Date.now();
      const absentMs = Date.now() - this.faceplateAbsentSinceMs;
      if (absentMs >= this.timings.faceplateRemovalMs) this.replaceFaceplate(undefined);
    }
    this.applyVersions(firmware);
  }

  /** A rebooting module reports no version, so an absent one keeps the previous value. */
  private applyVersions(versions: FirmwareVersions): void {
    for (const component of FIRMWARE_COMPONENTS) {
      const version = versions[component];
      const previousVersion = this.firmware[component];
      if (!version || version === previousVersion) continue;
      this.firmware = { ...this.firmware, [component]: version };
      // An update always installs the latest version, which makes an earlier check obsolete.
      if (previousVersion)
        this.availableFirmware = { ...this.availableFirmware, [component]: version };
    }
  }

  private replaceFaceplate(faceplate: Faceplate | undefined): void {
    const { socket1On, socket2On } = this.state;
    this.faceplate = faceplate;
    this.state = { ...createDefaultState(), socket1On, socket2On };
    this.firmware = { mcu: this.firmware.mcu };
    this.availableFirmware = { mcu: this.availableFirmware.mcu };
  }
}
