import { buildApp } from '../app';
import { openContext, type ContextParts } from '../platform/context';
import type { Settings } from '../platform/settings';
import type { Server } from '../server';
import { PRACTICE_ACCOUNTS } from './portal/accounts';
import { startPracticePortal } from './portal/practicePortal';
import { refuseRealDatabase } from './realDatabase';
import { sampleSignInArea } from './sampleSignIn';
import { seedSamples } from './samples/seed';
import { listedTeachers } from './samples/teachers';

/** The real server, plus what lets a newcomer try it with no set-up. */
export async function openLocalServer(
  settings: Settings,
  parts?: ContextParts
): Promise<Server> {
  const hasSamples = settings.SAMPLE_DATA !== 'off';
  const ctx = await openContext(settings, parts);
  if (hasSamples) await refuseRealDatabase(ctx);
  const portal = settings.PORTAL_URL
    ? null
    : await startPracticePortal(ctx.clock);
  if (portal)
    ctx.settings = {
      ...settings,
      PORTAL_URL: portal.url,
      PORTAL_ORIGINS: [],
      practiceAccounts: PRACTICE_ACCOUNTS,
    };
  const app = await buildApp(ctx, {
    areas: hasSamples ? [sampleSignInArea] : [],
    sampleTeachers: hasSamples ? listedTeachers() : [],
  });
  if (hasSamples) await seedSamples(ctx);
  return {
    app,
    ctx,
    async close() {
      // First, so that a sync that waits on it does not hold up the rest.
      await portal?.close();
      await app.close();
      await ctx.close();
    },
  };
}
