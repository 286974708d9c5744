import type { App } from '../area';
import { ApiError } from '../errors';
import type { Settings } from '../settings';

/** Whose `X-Forwarded-*` headers are believed. */
export function trustedProxies({
  mode,
  TRUST_PROXY,
}: Settings): string[] | false {
  if (TRUST_PROXY.length > 0) return TRUST_PROXY;
  return mode === 'production' && ['loopback'];
}

/** Only the health check, which carries nothing, may come round the TLS proxy. */
export function requireHttps(app: App): void {
  app.addHook('onRequest', (request, _reply, done) => {
    if (request.protocol === 'https' || request.routeOptions.url === '/health')
      return done();
    done(
      new ApiError(400, 'HTTPS_REQUIRED', 'Trayecto solo funciona por HTTPS.')
    );
  });
}
