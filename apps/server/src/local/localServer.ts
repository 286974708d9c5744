import { buildApp } from '../app';
import { openContext, type ContextParts } from '../platform/context';
import type { Settings } from '../platform/settings';
import type { Server } from '../server';
import { sampleSignInArea } from './sampleSignIn';
import { seedSamples } from './samples/seed';
import { listedTeachers } from './samples/teachers';

/** The real server, plus what lets a newcomer try it with no set-up. */
export async function openLocalServer(
  settings: Settings,
  parts?: ContextParts
): Promise<Server> {
  const hasSamples = settings.SAMPLE_DATA === 'on';
  const ctx = await openContext(settings, parts);
  const app = await buildApp(ctx, {
    areas: hasSamples ? [sampleSignInArea] : [],
    sampleTeachers: hasSamples ? listedTeachers() : [],
  });
  if (hasSamples) await seedSamples(ctx);
  return {
    app,
    ctx,
    async close() {
      await app.close();
      await ctx.close();
    },
  };
}
