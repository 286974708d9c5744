import { inTransaction, type Context } from '../../platform/context';
import { seededSamples } from '../tables';
import { seedBulletins } from './bulletins';
import { seedCareers } from './career';
import { ensureSampleTeacher } from './ensureTeacher';
import { seedSwaps } from './swaps';
import { seedRides } from './rides';
import { seedSchools } from './schools';
import { SAMPLE_TEACHERS } from './teachers';

async function seedTeachers(ctx: Context): Promise<void> {
  for (const teacher of Object.values(SAMPLE_TEACHERS))
    await ensureSampleTeacher(ctx, teacher);
}

/** In order. Each dates its rows from `ctx.clock.today()`. */
const SAMPLES: Record<string, (ctx: Context) => Promise<void>> = {
  teachers: seedTeachers,
  schools: seedSchools,
  rides: seedRides,
  bulletins: seedBulletins,
  careers: seedCareers,
  swaps: seedSwaps,
};

/** Seeds each set once and whole, so what a newcomer changes stays changed. */
export async function seedSamples(ctx: Context): Promise<void> {
  for (const [name, seed] of Object.entries(SAMPLES))
    await inTransaction(ctx, async inner => {
      const claimed = await inner.db
        .insert(seededSamples)
        .values({ name })
        .onConflictDoNothing()
        .returning();
      if (claimed.length > 0) await seed(inner);
    });
}
