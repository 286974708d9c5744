import {
  idSchema,
  instantSchema,
  pageQuerySchema,
  requiredText,
} from '../common/schemas';
import { z } from '../common/zod';

export const MAX_REASON_LENGTH = 1000;

export const targetTypeSchema = z.enum(['offer', 'message']);
export type TargetType = z.infer<typeof targetTypeSchema>;

export const reportInputSchema = z.object({
  targetType: targetTypeSchema,
  targetId: idSchema,
  reason: requiredText(MAX_REASON_LENGTH),
});
export type ReportInput = z.infer<typeof reportInputSchema>;
export type ReportTarget = Omit<ReportInput, 'reason'>;

/** What an editor can do about a report. `reinstated` undoes a suspension. */
export const verdictSchema = z.enum([
  'dismissed',
  'removed',
  'suspended',
  'reinstated',
]);
export type Verdict = z.infer<typeof verdictSchema>;

export const verdictInputSchema = z.object({ status: verdictSchema });

export const reportStatusSchema = z.enum(['open', ...verdictSchema.options]);
export type ReportStatus = z.infer<typeof reportStatusSchema>;

/** A report as whoever made it sees it. */
export const reportSchema = z.object({
  id: z.string(),
  targetType: targetTypeSchema,
  targetId: z.string(),
  /** Null once the reporter has deleted their account. */
  reason: z.string().nullable(),
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** A report as an editor sees it: what was reported, and not who reported it. */
export const reportCaseSchema = reportSchema.extend({
  status: reportStatusSchema,
  /** The text as it stood when it was reported. */
  snapshot: z.string(),
  author: z.object({
    name: z.string(),
    isSuspended: z.boolean(),
    isEditor: z.boolean(),
    /** Reports about this teacher, this one included. */
    reportCount: z.int(),
  }),
});
export type ReportCase = z.infer<typeof reportCaseSchema>;

export const reportShelfSchema = z.enum(['open', 'resolved', 'suspended']);
export type ReportShelf = z.infer<typeof reportShelfSchema>;

export const reportQuerySchema = pageQuerySchema.extend({
  status: reportShelfSchema.default('open'),
});
export type ReportQuery = z.output<typeof reportQuerySchema>;

/** The verdicts that a report admits now, for the editor's buttons and the server alike. */
export function allowedVerdicts({
  status,
  targetType,
  author,
}: Pick<ReportCase, 'status' | 'targetType' | 'author'>): Verdict[] {
  const isAllowed: Record<Verdict, boolean> = {
    dismissed: status === 'open',
    removed:
      targetType === 'offer' && (status === 'open' || status === 'dismissed'),
    // Otherwise one editor could lock out those who can undo it.
    suspended: !author.isSuspended && !author.isEditor,
    reinstated: author.isSuspended,
  };
  return verdictSchema.options.filter(verdict => isAllowed[verdict]);
}
