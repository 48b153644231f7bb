import { isEqual } from 'es-toolkit';
import type { OutletLink } from './link';
import { applyReportToState } from './mirror';
import type { OutletMirror } from './mirror';
import type { OutletReport } from './reports';
import { READ_REQUESTS } from './requests';
import type { OutletTimings } from './timings';

type PushedTopic = 'sockets' | 'nightlight' | 'color';

function isPushedTopic(type: OutletReport['type']): type is PushedTopic {
  return type === 'sockets' || type === 'nightlight' || type === 'color';
}

/** Decides what to read from an outlet, and when, so that the mirror stays correct. */
export class StateReader {
  private readonly lastWriteAtMs = new Map<PushedTopic, number>();
  private readonly lastReportAtMs = new Map<OutletReport['type'], number>();
  private readonly topicsToVerify = new Set<PushedTopic | 'config'>();
  private verifyTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly mirror: OutletMirror,
    private readonly timings: OutletTimings,
    private readonly getLink: () => OutletLink | undefined,
  ) {}

  getLightTopic(): 'nightlight' | 'color' {
    return this.mirror.faceplate?.model === 'A' ? 'color' : 'nightlight';
  }

  async readWholeState(link: OutletLink): Promise<void> {
    const faceplateTopics = this.mirror.isFaceplateOnline
      ? (['config', 'sensors', this.getLightTopic()] as const)
      : [];
    await Promise.all([
      link.sendRequest(READ_REQUESTS.sockets),
      ...faceplateTopics.map((topic) => link.sendOptionalRequest(READ_REQUESTS[topic])),
    ]);
  }

  recordWrite(topic: PushedTopic): void {
    this.lastWriteAtMs.set(topic, Date.now());
    // Postpones verification until a drag pauses.
    if (this.topicsToVerify.has(topic)) this.scheduleVerification(topic);
  }

  /** Returns false for a push that may be the echo of an older write. A read then settles it. */
  acceptReport(report: OutletReport, source: 'reply' | 'push'): boolean {
    const { type } = report;
    this.lastReportAtMs.set(type, Date.now());
    if (source === 'reply' || !isPushedTopic(type)) return true;
    if (isEqual(applyReportToState(this.mirror.state, report), this.mirror.state)) return true;

    // Another client may have changed adaptive brightness too, and config is never pushed.
    if (type === 'nightlight') this.scheduleVerification('config');
    const sinceWriteMs = Date.now() - (this.lastWriteAtMs.get(type) ?? 0);
    if (sinceWriteMs >= this.timings.echoWindowMs) return true;
    this.scheduleVerification(type);
    return false;
  }

  /** Reads what the outlet does not push. */
  pollState(isUpdating: boolean): void {
    const getAgeMs = (type: OutletReport['type']): number =>
      Date.now() - (this.lastReportAtMs.get(type) ?? 0);
    const { isFaceplateOnline } = this.mirror;
    if (isUpdating || !isFaceplateOnline || getAgeMs('sensors') > this.timings.sensorSilenceMs) {
      this.readTopic('info');
    }
    if (isFaceplateOnline && getAgeMs('config') > this.timings.configMaxAgeMs) {
      this.readTopic('config');
    }
  }

  readTopic(topic: keyof typeof READ_REQUESTS): void {
    void this.getLink()?.sendOptionalRequest(READ_REQUESTS[topic]);
  }

  private scheduleVerification(topic: PushedTopic | 'config'): void {
    this.topicsToVerify.add(topic);
    clearTimeout(this.verifyTimer);
    this.verifyTimer = setTimeout(() => {
      this.topicsToVerify.forEach((staleTopic) => this.readTopic(staleTopic));
      this.topicsToVerify.clear();
    }, this.timings.verifyDelayMs);
  }
}
