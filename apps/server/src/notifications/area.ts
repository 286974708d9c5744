import { pageOf } from '@trayecto/domain/common/schemas';
import {
  notificationQuerySchema,
  notificationSchema,
} from '@trayecto/domain/notifications/schemas';
import type { Area } from '../platform/area';
import {
  allNotifications,
  listNotifications,
  pruneNotifications,
} from './inbox';

export const notificationsArea: Area = {
  routes(app, { db }) {
    app.get(
      '/notifications',
      {
        schema: {
          querystring: notificationQuerySchema,
          response: { 200: pageOf(notificationSchema) },
        },
      },
      ({ teacher, query }) => listNotifications(db, teacher.uid, query)
    );
  },
  export: async ({ db }, uid) => ({
    notifications: await allNotifications(db, uid),
  }),
  jobs: [pruneNotifications],
};
