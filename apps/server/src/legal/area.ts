import { legalText } from '@trayecto/domain/legal/legalText';
import { legalTextSchema } from '@trayecto/domain/legal/schemas';
import type { Area } from '../platform/area';
import { operatorOf } from '../platform/settings';
import { LEGAL_PAGE_POLICY, legalPage } from './legalPage';

export const legalArea: Area = {
  routes(app, { settings }) {
    const config = { access: 'public' } as const;
    const text = legalText(operatorOf(settings));
    const page = legalPage(text);

    app.get(
      '/disclaimer',
      { config, schema: { response: { 200: legalTextSchema } } },
      () => text
    );

    app.get('/legal', { config }, (_request, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .header('content-security-policy', LEGAL_PAGE_POLICY)
        .send(page)
    );
  },
};
