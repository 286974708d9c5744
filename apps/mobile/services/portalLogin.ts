import { secrets } from './secrets';

export interface PortalLogin {
  username: string;
  password: string;
}

export const canRememberLogin = secrets.isSecure;

/** Null when none is kept, and also when the phone will not give it up. */
export function rememberedLogin(): Promise<PortalLogin | null> {
  return secrets
    .read('portalCredentials')
    .then(stored => JSON.parse(stored ?? 'null') as PortalLogin | null)
    .catch(() => null);
}

export async function rememberLogin(login: PortalLogin): Promise<void> {
  if (canRememberLogin)
    await secrets.write('portalCredentials', JSON.stringify(login));
}

export function forgetLogin(): Promise<void> {
  return secrets.remove('portalCredentials');
}
