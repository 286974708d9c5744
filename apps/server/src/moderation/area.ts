import type { Area } from '../platform/area';
import { findBlocks } from './blockList';
import { forgetReporter, reportsAbout, reportsBy } from './personalData';
import type { Reportables } from './reportable';
import { blockRoutes, reportRoutes } from './routes';

/** Is handed the other areas, to carry out an editor's verdicts in them. */
export function moderationArea(areas: Area[], reportables: Reportables): Area {
  return {
    routes(app, ctx) {
      blockRoutes(app, ctx);
      reportRoutes(app, ctx, { areas, reportables });
    },
    export: async (ctx, uid) => ({
      blocks: await findBlocks(ctx.db, uid),
      reports: await reportsBy(ctx, uid),
      reportsAboutMe: await reportsAbout(ctx, uid),
    }),
    erase: (ctx, _tx, uid) => forgetReporter(ctx, uid),
  };
}
