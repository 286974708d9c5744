import type { Area } from '../platform/area';
import { announceCall } from './calls/announce';
import { callRoutes } from './calls/routes';
import { editorRoutes } from './editorRoutes';
import { importBulletins } from './import/runImporters';
import { newsRoutes } from './news/routes';

export const bulletinsArea: Area = {
  routes(app, ctx) {
    callRoutes(app, ctx);
    newsRoutes(app, ctx);
    editorRoutes(app, ctx);
  },
  jobs: [announceCall, importBulletins],
};
