import { BRIDGE_REPLY_TIMEOUT_MS } from '../routing/router';
import type { BridgeReply } from '../routing/router';

interface PendingRequest {
  timeout: ReturnType<typeof setTimeout>;
  resolve(reply?: BridgeReply): void;
}

/** Matches one bridge's replies to the requests that wait for them. */
export class PendingRequests {
  private readonly requests = new Map<number, PendingRequest>();

  /** Resolves with undefined if no reply arrives in time. */
  waitForReply(requestId: number): Promise<BridgeReply | undefined> {
    return new Promise((resolve) => {
      const timeout = setTimeout(() => this.settle(requestId), BRIDGE_REPLY_TIMEOUT_MS);
      this.requests.set(requestId, { timeout, resolve });
    });
  }

  settle(requestId: number, reply?: BridgeReply): void {
    const request = this.requests.get(requestId);
    if (!request) return;
    this.requests.delete(requestId);
    clearTimeout(request.timeout);
    request.resolve(reply);
  }

  settleAll(): void {
    for (const requestId of this.requests.keys()) this.settle(requestId);
  }
}
