import { useSession } from '../session';
import { stopBackgroundCollection } from './backgroundTask';
import { tray } from './tray';

/** Leaves nothing of an account in the tray once it has gone. Returns how to stop. */
export function clearPushAtSignOut(): () => void {
  return useSession.subscribe(({ isRestored, session }) => {
    if (isRestored && !session)
      void Promise.allSettled([tray.clear(), stopBackgroundCollection()]);
  });
}
