import type { Area } from '../platform/area';
import { FileReader } from './formats/fileReader';
import { importRoutes } from './import/routes';
import { historyRoutes, recordRoutes } from './records/routes';
import { loadHistory } from './records/store';
import { syncRoutes } from './sync/routes';
import { allRuns, failRuns } from './sync/runs';

/** Its rows go with the account by cascade, so it needs no `erase`. */
export const careerArea: Area = {
  async routes(app, ctx) {
    // The embedded database has one process, so a run found at start is a crash's.
    if (!ctx.settings.DATABASE_URL) await failRuns(ctx, 'TIMEOUT');
    historyRoutes(app, ctx);
    recordRoutes(app, ctx);
    syncRoutes(app, ctx);
    await importRoutes(app, ctx, new FileReader());
  },
  export: async (ctx, uid) => ({
    serviceRecords: await loadHistory(ctx.db, uid),
    syncRuns: await allRuns(ctx, uid),
  }),
};
