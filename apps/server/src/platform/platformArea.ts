import { z } from '@trayecto/domain/common/zod';
import { sql } from 'drizzle-orm';
import type { Area } from './area';
import { pruneLimits } from './limits';

export const platformArea: Area = {
  routes(app, { db }) {
    app.get(
      '/health',
      {
        config: { access: 'public' },
        schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
      },
      async () => {
        await db.execute(sql`select 1`);
        return { status: 'ok' as const };
      }
    );
  },
  jobs: [pruneLimits],
};
