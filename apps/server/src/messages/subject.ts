import type {
  ContactInput,
  ContextType,
  SubjectSummary,
} from '@trayecto/domain/messages/conversation';
import type { Context } from '../platform/context';
import type { ApiError } from '../platform/errors';

export interface Contact {
  otherUid: string;
  /** Why no new conversation may start. One that exists still opens. */
  refusal?: ApiError;
}

export interface SubjectThread {
  /** What was named when the conversation began. It may be gone by now. */
  contextId: string;
  otherUid: string;
}

/** What conversations need from an area whose things they are about. */
export interface Subject {
  /** Whom `uid` would write to; throws if nobody. Blocks are not its concern. */
  findContact(
    ctx: Context,
    uid: string,
    request: Omit<ContactInput, 'contextType'>
  ): Promise<Contact>;
  /** As `uid` sees them, in the same order and in one query. Nothing is stored. */
  describe(
    ctx: Context,
    uid: string,
    threads: SubjectThread[]
  ): Promise<SubjectSummary[]>;
}

export type Subjects = Partial<Record<ContextType, Subject>>;
