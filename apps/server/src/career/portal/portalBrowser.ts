import { Browser } from '../../platform/web/browser';
import { isSignOutAddress } from './links';

export class PortalBrowser extends Browser {
  protected override readonly offLimits =
    'led to an origin that is not in PORTAL_ORIGINS';

  protected override mayRefreshTo(url: URL): boolean {
    return !isSignOutAddress(url);
  }
}
