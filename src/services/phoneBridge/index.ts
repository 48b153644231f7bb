import { Bridge, bridgeLinkSchema } from '@sconce/core/bridge';
import type { BridgeLink, BridgeOptions } from '@sconce/core/bridge';
import { parseJson } from '@sconce/core/model';
import type { Stores } from '../../stores';
import type { SecretStorage } from '../../types/platform';
import type { AccountService } from '../account';
import type { HomeAccess } from '../homes';

const LINK_KEY = 'bridge-link';

/** Runs the bridge on the app's own hub while the app is open. Signing out ends it. */
export class PhoneBridgeService {
  private link?: BridgeLink;
  private bridge?: Bridge;
  private isActive = false;

  constructor(
    private readonly stores: Stores,
    private readonly secrets: SecretStorage,
    private readonly account: AccountService,
    private readonly homeAccess: HomeAccess,
    private readonly bridgeParts: Omit<BridgeOptions, 'link' | 'onStateChange'>,
  ) {
    stores.account.subscribe(({ session, isSessionRevoked }, previousState) => {
      // A password change on another phone revokes this phone's session, but not its bridge token.
      const hasSignedOut = previousState.session && !session && !isSessionRevoked;
      if (this.link && hasSignedOut) void this.forgetLink();
    });
    stores.records.subscribe(({ replicas }) => {
      if (this.link && !replicas[this.link.homeId]) void this.forgetLink();
    });
  }

  async restoreLink(): Promise<void> {
    const linkText = await this.secrets.getItem(LINK_KEY).catch(() => null);
    const link = parseJson(bridgeLinkSchema, linkText ?? '');
    // Secure store entries outlive an iOS reinstall.
    if (link && this.stores.records.getState().replicas[link.homeId]) this.setLink(link);
  }

  /** Replaces the home's bridge, if it has one. */
  async linkHome(homeId: string): Promise<void> {
    const { code } = await this.homeAccess.createBridgeCode(homeId);
    const link = await this.account.callBackend(async ({ homes, serverUrl }) => ({
      ...(await homes.linkBridge(code)),
      serverUrl,
    }));
    await this.secrets.setItem(LINK_KEY, JSON.stringify(link));
    this.setLink(link);
  }

  setActive(isActive: boolean): void {
    this.isActive = isActive;
    this.restartBridge();
  }

  checkConnection(): void {
    this.bridge?.checkConnection();
  }

  private async forgetLink(): Promise<void> {
    this.setLink(undefined);
    await this.secrets.removeItem(LINK_KEY);
  }

  private setLink(link: BridgeLink | undefined): void {
    this.link = link;
    this.stores.phoneBridge.setState({ homeId: link?.homeId ?? null });
    this.restartBridge();
  }

  private restartBridge(): void {
    this.bridge?.stop();
    this.bridge = undefined;
    if (!this.link || !this.isActive) return;
    this.bridge = new Bridge({
      ...this.bridgeParts,
      link: this.link,
      onStateChange: (state) => {
        if (state === 'revoked') void this.forgetLink();
      },
    });
  }
}
