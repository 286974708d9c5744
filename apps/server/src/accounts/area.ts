import type { Area } from '../platform/area';
import { accountRoutes } from './accountRoutes';
import { authRoutes, type SampleTeachers } from './authRoutes';
import { mailResetLink } from './passwordReset';
import { passwordResetRoutes } from './passwordResetRoutes';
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
      if (ctx.settings.SMTP_URL) passwordResetRoutes(app, ctx);
    },
    jobs: [pruneSessions, mailResetLink],
  };
}
