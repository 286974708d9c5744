import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { App } from '../area';
import { isLoopback, type Settings } from '../settings';

/** Fixed, because helmet works its headers out again for every request. */
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

export function addApiHeaders(api: App): void {
  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
}

export async function addPageHeaders(
  pages: App,
  { mode }: Settings
): Promise<void> {
  await pages.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A phone reaches local mode over plain HTTP.
        upgradeInsecureRequests: mode === 'local' ? null : [],
      },
    },
    strictTransportSecurity: mode === 'production' && {
      includeSubDomains: false,
    },
    // Google sign-in answers through its pop-up's opener.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
}

/** Expo's development server has a port of its own. */
export async function allowLoopbackOrigins(app: App): Promise<void> {
  await app.register(cors, {
    origin: (origin, done) =>
      done(null, isLoopback(URL.parse(origin ?? '')?.hostname ?? '')),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'retry-after'],
  });
}
