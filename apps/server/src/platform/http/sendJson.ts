import type { FastifyReply } from 'fastify';

/** Sends JSON that is already written. The route's schema then only describes it. */
export function sendJson(reply: FastifyReply, json: Buffer): never {
  return reply.type('application/json; charset=utf-8').send(json) as never;
}
