import { isJobActive } from '../model';
import type { FirmwareComponent, FirmwareJob, FirmwareVersions } from '../model';
import type { OutletReport, UpdatePart } from './reports';
import type { OutletTimings } from './timings';

/** The share of the overall percentage that the web partition's download takes. */
const WEB_PARTITION_PERCENT = 20;

function getComponent(part: UpdatePart): FirmwareComponent {
  return part === 'webPartition' ? 'mcu' : part;
}

function getOverallProgress(part: UpdatePart, percent: number): number {
  if (part === 'faceplate') return percent;
  return part === 'webPartition'
    ? Math.floor((percent * WEB_PARTITION_PERCENT) / 100)
    : WEB_PARTITION_PERCENT + Math.floor((percent * (100 - WEB_PARTITION_PERCENT)) / 100);
}

interface TrackerOptions {
  deviceId: string;
  timings: OutletTimings;
  getInstalledVersions(): FirmwareVersions;
  onJobChange(job: FirmwareJob): void;
}

/**
 * Follows a firmware update from the outlet's reports, whichever hub started it. It sends nothing.
 * A job is done only when the outlet reports a changed version.
 */
export class FirmwareTracker {
  job?: FirmwareJob;

  private timeout?: ReturnType<typeof setTimeout>;
  private hasSeenProgress = false;

  constructor(private readonly options: TrackerOptions) {}

  startJob(component: FirmwareComponent, fromVersion: string, targetVersion: string | null): void {
    this.hasSeenProgress = false;
    const { deviceId } = this.options;
    this.advanceJob({
      deviceId,
      component,
      fromVersion,
      targetVersion,
      progress: 0,
      stage: 'downloading',
    });
  }

  failJob(): void {
    const { job } = this;
    if (isJobActive(job)) this.setJob({ ...job, stage: 'failed', failedStage: job.stage });
  }

  /** Restarts the timeout after a period without a link, in which reports may have been missed. */
  resumeTimeout(): void {
    this.scheduleTimeout(this.options.timings.jobRestoreGraceMs);
  }

  pauseTimeout(): void {
    clearTimeout(this.timeout);
  }

  applyReport(report: OutletReport): void {
    if (report.type === 'info' || report.type === 'updates') this.checkInstalledVersion();
    if (report.type === 'updateProgress') this.applyProgress(report.part, report.percent);
    if (report.type !== 'updateStart' && report.type !== 'updateResult') return;

    const { job } = this;
    if (!isJobActive(job) || job.component !== getComponent(report.part)) return;
    if (report.isOk) {
      const isRebooting = report.type === 'updateResult' && report.part !== 'webPartition';
      this.advanceJob(isRebooting ? { ...job, stage: 'rebooting', progress: 100 } : job);
    } else if (report.type === 'updateStart' || this.hasSeenProgress || job.progress > 0) {
      // Every update opens with a false failure result, so one counts only after progress.
      this.failJob();
    }
  }

  private applyProgress(part: UpdatePart, percent: number): void {
    const component = getComponent(part);
    const fromVersion = this.options.getInstalledVersions()[component];
    if (!fromVersion) return;
    const { job } = this;
    const isSameUpdate = job?.component === component && job.fromVersion === fromVersion;
    const previousProgress = isSameUpdate && isJobActive(job) ? job.progress : 0;
    const progress = Math.max(previousProgress, getOverallProgress(part, percent));
    this.hasSeenProgress = true;
    if (isSameUpdate && isJobActive(job) && progress === job.progress) return;
    this.advanceJob({
      deviceId: this.options.deviceId,
      component,
      fromVersion,
      targetVersion: isSameUpdate ? job.targetVersion : null,
      progress,
      stage: progress === 100 ? 'installing' : 'downloading',
    });
  }

  private checkInstalledVersion(): void {
    const { job } = this;
    if (!job || job.stage === 'done') return;
    const version = this.options.getInstalledVersions()[job.component];
    if (!version || version === job.fromVersion) return;
    this.advanceJob({
      ...job,
      stage: 'done',
      progress: 100,
      targetVersion: version,
      failedStage: undefined,
    });
  }

  private advanceJob(job: Omit<FirmwareJob, 'observedAt'>): void {
    this.setJob({ ...job, observedAt: new Date().toISOString() });
  }

  private setJob(job: FirmwareJob): void {
    this.job = job;
    this.scheduleTimeout(0);
    this.options.onJobChange(job);
  }

  private scheduleTimeout(minDelayMs: number): void {
    clearTimeout(this.timeout);
    if (!isJobActive(this.job)) return;
    const { downloadStallMs, rebootTimeoutMs } = this.options.timings;
    const limitMs = this.job.stage === 'downloading' ? downloadStallMs : rebootTimeoutMs;
    const remainingMs = Date.parse(this.job.observedAt) + limitMs - Date.now();
    this.timeout = setTimeout(() => this.failJob(), Math.max(remainingMs, minDelayMs));
  }
}
