import { emailOnlySchema, sessionSchema } from '@trayecto/domain/accounts/auth';
import { openSession } from '../accounts/sessions';
import type { Area } from '../platform/area';
import { inTransaction } from '../platform/context';
import { found } from '../platform/errors';
import { ensureSampleTeacher } from './samples/ensureTeacher';
import { SAMPLE_TEACHERS } from './samples/teachers';

/** One tap signs a sample teacher in, always with the same token. */
export const sampleSignInArea: Area = {
  routes(app, ctx) {
    app.post(
      '/auth/sample',
      {
        config: { access: 'public' },
        schema: { body: emailOnlySchema, response: { 200: sessionSchema } },
      },
      ({ body: { email } }) => {
        const sample = found(
          Object.values(SAMPLE_TEACHERS).filter(each => each.email === email)
        );
        // Trying "Eliminar mi cuenta" must not leave a dead button behind.
        return inTransaction(ctx, async inner =>
          openSession(
            inner,
            await ensureSampleTeacher(inner, sample),
            `sample-${email.split('@')[0]}`
          )
        );
      }
    );
  },
};
