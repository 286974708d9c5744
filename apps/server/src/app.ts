import { accountsArea } from './accounts/area';
import type { SampleTeachers } from './accounts/authRoutes';
import { guardRoutes } from './accounts/guard';
import { calendarArea } from './calendar/area';
import { bulletinsArea } from './bulletins/area';
import { careerArea } from './career/area';
import { legalArea } from './legal/area';
import { messagesArea } from './messages/area';
import { reportableMessage } from './messages/reportable';
import { moderationArea } from './moderation/area';
import type { Reportables } from './moderation/reportable';
import { notificationsArea } from './notifications/area';
import { placesArea } from './places/area';
import type { App, Area } from './platform/area';
import type { Context } from './platform/context';
import { describeRoutes, serveApiPage } from './platform/http/apiPage';
import { createHttp } from './platform/http/createHttp';
import {
  addApiHeaders,
  addPageHeaders,
  allowLoopbackOrigins,
} from './platform/http/headers';
import { recordRoutes } from './platform/http/routeTable';
import { serveWebApp } from './platform/http/webApp';
import { WEB_DIR } from './platform/paths';
import { platformArea } from './platform/platformArea';
import { swapsArea } from './swaps/area';
import { reportableOffer } from './swaps/offer/withdraw';
import { swapSubject } from './swaps/subject';
import { ridesArea } from './rides/area';
import { routeSubject } from './rides/subject';

// prettier-ignore
export const AREAS: Area[] = [
  platformArea,
  legalArea,
  placesArea,
  ridesArea,
  bulletinsArea,
  careerArea,
  swapsArea,
  calendarArea,
  notificationsArea,
  messagesArea({
    swap: swapSubject,
    route: routeSubject,
  }),
];

const REPORTABLE: Reportables = {
  offer: reportableOffer,
  message: reportableMessage,
};

/** What local mode adds. */
export interface Extras {
  areas?: Area[];
  sampleTeachers?: SampleTeachers;
  webDir?: string;
}

/** The whole server, not yet listening, with its jobs known but not running. */
export async function buildApp(
  ctx: Context,
  { areas: extraAreas = [], sampleTeachers = [], webDir = WEB_DIR }: Extras = {}
): Promise<App> {
  const others = [...AREAS, moderationArea(AREAS, REPORTABLE), ...extraAreas];
  const areas = [accountsArea(others, sampleTeachers), ...others];
  await ctx.jobs.register(ctx, areas);

  const app = createHttp(ctx);
  app.decorate('routeTable', []);
  if (ctx.settings.mode === 'local') await allowLoopbackOrigins(app);
  await describeRoutes(app);

  await app.register(async (api: App) => {
    recordRoutes(api);
    addApiHeaders(api);
    guardRoutes(api, ctx);
    for (const area of areas)
      await api.register(async (scope: App) => area.routes?.(scope, ctx));
  });

  await app.register(async (pages: App) => {
    await addPageHeaders(pages, ctx.settings);
    await serveApiPage(pages);
    await serveWebApp(pages, webDir);
  });

  await app.ready();
  return app;
}
