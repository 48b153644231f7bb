const MAX_CONCURRENT_DIALS = 8;

/** A dial that takes longer gives up its slot, so that dead outlets do not delay live ones. */
const SLOT_TIMEOUT_MS = 250;

/** Starts a few dials at a time, visible outlets first. Opening hundreds at once is much slower. */
export class DialScheduler {
  private readonly waitingDials = new Map<string, () => Promise<void>>();
  private priorityIds: string[] = [];
  private activeCount = 0;

  setPriorityIds(deviceIds: string[]): void {
    this.priorityIds = deviceIds;
  }

  scheduleDial(deviceId: string, dial: () => Promise<void>): void {
    this.waitingDials.set(deviceId, dial);
    this.startWaitingDials();
  }

  private startWaitingDials(): void {
    while (this.activeCount < MAX_CONCURRENT_DIALS) {
      const [oldestId = ''] = this.waitingDials.keys();
      const deviceId = this.priorityIds.find((id) => this.waitingDials.has(id)) ?? oldestId;
      const dial = this.waitingDials.get(deviceId);
      if (!dial) return;
      this.waitingDials.delete(deviceId);
      void this.runInSlot(dial);
    }
  }

  private async runInSlot(dial: () => Promise<void>): Promise<void> {
    this.activeCount++;
    await new Promise<void>((resolve) => {
      const timeout = setTimeout(resolve, SLOT_TIMEOUT_MS);
      void dial().finally(() => {
        clearTimeout(timeout);
        resolve();
      });
    });
    this.activeCount--;
    this.startWaitingDials();
  }
}
