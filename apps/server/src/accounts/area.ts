import type { Area } from '../platform/area';
import { accountRoutes } from './accountRoutes';
import { authRoutes, type SampleTeachers } from './authRoutes';
import { profileRoutes } from './profileRoutes';
import { pruneSessions } from './sessions';

/** Is handed the other areas, to export and erase what they hold on a teacher. */
export function accountsArea(
  others: Area[],
  sampleTeachers: SampleTeachers
): Area {
  return {
    routes(app, ctx) {
      authRoutes(app, ctx, sampleTeachers);
      accountRoutes(app, ctx, others);
      profileRoutes(app, ctx);
    },
    jobs: [pruneSessions],
  };
}
