import { EventEmitter } from 'node:events';
import type { Mail, Mailer } from '../../server/accounts/mailer';
import type { FirmwareFinishedMessage } from '../../src/types/platform';
import { Fleet } from '../outlets/fleet';
import type { HomeLayout } from './homeLayout';
import { DEFAULT_PHONE_SETTINGS } from './phoneEnvironment';
import type { PhoneEnvironment, PhoneSettings } from './phoneEnvironment';
import { SAMPLE_HOME } from './sampleHome';

/** Everything around the app that is simulated: outlets, the phones' networks, mail and push. */
export class Simulation extends EventEmitter<{ change: [] }> implements Mailer {
  readonly fleet = new Fleet();
  readonly mails: Mail[] = [];
  readonly pushMessages: FirmwareFinishedMessage[] = [];
  /** The home that an app opened with `?start=furnished` creates. */
  homeLayout: HomeLayout = SAMPLE_HOME;
  serverUrl: string | null = null;
  appUrl: string | null = null;

  private readonly settingsByPhone = new Map<string, PhoneSettings>();

  constructor() {
    super();
    this.setMaxListeners(0);
    this.fleet.on('change', () => this.emit('change'));
  }

  getPhoneEnvironment(phoneName: string): PhoneEnvironment {
    return {
      settings: this.settingsByPhone.get(phoneName) ?? DEFAULT_PHONE_SETTINGS,
      serverUrl: this.serverUrl,
      // A browser cannot open a TCP socket.
      announcements: this.fleet.listAnnouncements(['ws']),
      pushMessages: this.pushMessages,
    };
  }

  setPhoneSettings(phoneName: string, changes: Partial<PhoneSettings>): void {
    this.settingsByPhone.set(phoneName, {
      ...this.getPhoneEnvironment(phoneName).settings,
      ...changes,
    });
    this.emit('change');
  }

  sendPush(message: FirmwareFinishedMessage): void {
    this.pushMessages.push(message);
    this.emit('change');
  }

  async sendMail(mail: Mail): Promise<void> {
    this.mails.push(mail);
    this.emit('change');
  }
}
