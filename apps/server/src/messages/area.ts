import type { Area } from '../platform/area';
import { exportConversations } from './export';
import { leaveConversations } from './leave';
import { conversationRoutes, messageRoutes } from './routes';
import type { Subjects } from './subject';

/** Is handed what conversations can be about, so that it imports none of those areas. */
export function messagesArea(subjects: Subjects): Area {
  return {
    routes(app, ctx) {
      conversationRoutes(app, ctx, subjects);
      messageRoutes(app, ctx);
    },
    export: async (ctx, uid) => ({
      conversations: await exportConversations(ctx, subjects, uid),
    }),
    erase: (ctx, _tx, uid) => leaveConversations(ctx, uid),
  };
}
