import { schoolYearOf } from '@trayecto/domain/career/schoolYear';
import { dayOf } from '@trayecto/domain/common/day';
import { addRecord } from '../../career/records/edit';
import { commitRun } from '../../career/sync/commit';
import { startRun } from '../../career/sync/runs';
import type { Context } from '../../platform/context';
import { permanentCareer, substituteCareer } from '../portal/careers';
import { ensureSampleTeacher } from './ensureTeacher';
import { SAMPLE_TEACHERS } from './teachers';

/** Two teachers as if they had synced with the practice portal, and one who types. */
export async function seedCareers(ctx: Context): Promise<void> {
  const today = ctx.clock.today();
  const { substitute, permanent, driver } = SAMPLE_TEACHERS;
  for (const [teacher, career] of [
    [substitute, substituteCareer],
    [permanent, permanentCareer],
  ] as const) {
    const { uid } = await ensureSampleTeacher(ctx, teacher);
    const records = career(today).map(facts => ({
      ...facts,
      sourceId: null,
      note: null,
      leftOut: false,
    }));
    await commitRun(ctx, await startRun(ctx, uid), records);
  }

  const { uid } = await ensureSampleTeacher(ctx, driver);
  await addRecord(ctx.db, uid, {
    type: 'service_period',
    schoolName: driver.profile.schoolName,
    locality: 'Motril',
    specialty: 'Educación Primaria',
    startDate: dayOf(schoolYearOf(today) - 7, 9, 1),
  });
}
