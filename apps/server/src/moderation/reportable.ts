import type { TargetType } from '@trayecto/domain/moderation/report';
import type { Context } from '../platform/context';

export interface Snapshot {
  authorUid: string;
  /** All that editors will see of it. */
  text: string;
}

/** What moderation needs from an area whose things can be reported. */
export interface Reportable {
  /** Null if it does not exist, or is private to others. */
  snapshot(
    ctx: Context,
    reporterUid: string,
    id: string
  ): Promise<Snapshot | null>;
  /** Takes it off view, in an editor's transaction. It may be gone already. */
  remove?(ctx: Context, id: string): Promise<void>;
}

export type Reportables = Partial<Record<TargetType, Reportable>>;
