import { z } from '@trayecto/domain/common/zod';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifySchemaCompiler,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { App } from '../area';
import type { Context } from '../context';
import { invalid, notFound } from '../errors';
import { sendError } from './errorHandler';
import { requireHttps, trustedProxies } from './proxy';

const MAX_BODY_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

const validate: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = 'body' }) =>
  input => {
    const { data, error } = schema.safeParse(input);
    const [issue] = error?.issues ?? [];
    if (!issue) return { value: data };
    if (httpPart === 'params') return { error: notFound() };
    return { error: invalid(issue.path.join('.') || httpPart, issue.message) };
  };

/** Fastify with this API's conventions, and no routes yet. */
export function createHttp({ log, settings }: Context): App {
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    // Fastify's lines hold the URL, whose query may be a place or a search.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies(settings),
    return503OnClosing: false,
    frameworkErrors: (_error, request, reply) =>
      sendError(notFound(), request, reply),
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validate);
  // Parsing drops whatever the schema does not list, so no column can leak.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return answer => JSON.stringify(compiled.parse(answer));
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(notFound(), request, reply)
  );
  app.removeContentTypeParser('text/plain');
  if (settings.mode === 'production') requireHttps(app);

  // Clients often name a content type on a POST or DELETE that has no body.
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    if (!headers['transfer-encoding'] && !Number(headers['content-length']))
      delete headers['content-type'];
    done();
  });

  if (log.isLevelEnabled('info'))
    app.addHook('onResponse', (request, reply, done) => {
      const { statusCode, elapsedTime } = reply;
      request.log.info(
        { req: request, statusCode, ms: Math.round(elapsedTime) },
        'request'
      );
      done();
    });
  return app;
}
