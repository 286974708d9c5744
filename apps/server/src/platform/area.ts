import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from './context';
import type { Db } from './database/types';
import type { Job } from './jobs';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** One part of the product, as `app.ts` sees it. */
export interface Area {
  /** Each area has its own Fastify scope, so its plugins stay its own. */
  routes?(app: App, ctx: Context): void | Promise<void>;
  /**
   * Runs in the transaction that deletes an account, just before the row goes.
   * Only for what `ON DELETE CASCADE` cannot do. `ctx.db` is `tx` here.
   */
  erase?(ctx: Context, tx: Db, uid: string): Promise<void>;
  /** Runs in the transaction that suspends an account, to take what it published off view. */
  suspend?(ctx: Context, tx: Db, uid: string): Promise<void>;
  /** The area's top-level keys in "Descargar mis datos". A value may be `RawJson`. */
  export?(ctx: Context, uid: string): Promise<Record<string, unknown>>;
  jobs?: Job<never>[];
}

/**
 * Who may call a route. Without it: a signed-in teacher who has accepted the
 * current disclaimer. `anyDisclaimer` also lets in one who has not.
 */
export type Access = 'public' | 'anyDisclaimer' | 'editor';

export interface Teacher {
  uid: string;
  isEditor: boolean;
  /** Null until onboarding is done, which no endpoint may require. */
  province: string | null;
  sessionHash: string;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Not set on public routes. */
    teacher: Teacher;
  }
}
