import { z } from '../common/zod';
import { shareSpecialty } from './matching';
import {
  postKindSchema,
  type Facts,
  type OwnOffer,
  type PostKind,
} from './offer';

const MAX_SERVICE_GAP_YEARS = 5;

/** So rarely that nobody can find another's years by trying out their own. */
export const SERVICE_YEARS_FIXED_DAYS = 90;

export const wholeServiceYears = (days: number): number =>
  Math.floor(days / 365);

const conditionSchema = z.enum([
  'bothDefinitive',
  'twoYearsInPost',
  'serviceGap',
  'noSwapInTenYears',
  'tenYearsToRetirement',
  'sameNature',
  'authorisation',
  'bothSubstitutes',
  'sameSpecialty',
  'noSwapThisSchoolYear',
]);
export type Condition = z.infer<typeof conditionSchema>;

const verdictSchema = z.enum(['met', 'not_met', 'unknown']);
export type Verdict = z.infer<typeof verdictSchema>;

export const eligibilitySchema = z.object({
  /** Whose rules apply. */
  postKind: postKindSchema,
  source: z.string(),
  conditions: z.array(
    z.object({ condition: conditionSchema, verdict: verdictSchema })
  ),
});
export type Eligibility = z.infer<typeof eligibilitySchema>;

const RULES: Record<PostKind, { source: string; conditions: Condition[] }> = {
  definitive: {
    source: 'Real Decreto 1364/2010, disposición adicional sexta',
    conditions: [
      'bothDefinitive',
      'twoYearsInPost',
      'serviceGap',
      'noSwapInTenYears',
      'tenYearsToRetirement',
      'sameNature',
      'authorisation',
    ],
  },
  substitute: {
    source: 'Orden de 18 de junio de 2018 (Andalucía), artículo 31',
    conditions: [
      'bothSubstitutes',
      'sameSpecialty',
      'serviceGap',
      'noSwapThisSchoolYear',
    ],
  },
};

/** The questions that a teacher with this kind of post is asked. */
export const FACTS_ASKED: Record<PostKind, (keyof Facts)[]> = {
  definitive: ['twoYearsInPost', 'noSwapInTenYears', 'tenYearsToRetirement'],
  substitute: ['noSwapThisSchoolYear'],
};

type Party = Pick<
  OwnOffer,
  'body' | 'specialty' | 'postKind' | 'isBilingual' | 'facts' | 'serviceYears'
>;

/** Null is unknown. */
type Finding = boolean | null;

function allOf(...findings: Finding[]): Finding {
  if (findings.includes(false)) return false;
  return findings.includes(null) ? null : true;
}

function compare<Value>(
  a: Value | null,
  b: Value | null,
  test: (a: Value, b: Value) => boolean
): Finding {
  return a === null || b === null ? null : test(a, b);
}

function check(condition: Condition, mine: Party, theirs: Party): Finding {
  // Another's facts count only for a teacher who has put in their own.
  const isMutual = mine.facts !== null && theirs.facts !== null;
  const bothHold = (kind: PostKind): Finding =>
    allOf(...[mine, theirs].map(one => one.postKind && one.postKind === kind));
  switch (condition) {
    case 'bothDefinitive':
      return bothHold('definitive');
    case 'bothSubstitutes':
      return bothHold('substitute');
    case 'sameSpecialty':
      return shareSpecialty(mine, theirs);
    case 'sameNature':
      return allOf(
        shareSpecialty(mine, theirs),
        compare(mine.isBilingual, theirs.isBilingual, Object.is)
      );
    case 'serviceGap':
      return compare(
        mine.serviceYears,
        isMutual ? theirs.serviceYears : null,
        (a, b) => Math.abs(a - b) <= MAX_SERVICE_GAP_YEARS
      );
    case 'authorisation':
      return null;
    default:
      return allOf(
        mine.facts?.[condition] ?? null,
        isMutual ? (theirs.facts?.[condition] ?? null) : null
      );
  }
}

function verdictOf(finding: Finding): Verdict {
  if (finding === null) return 'unknown';
  return finding ? 'met' : 'not_met';
}

/** Guidance for a pair, as verdicts alone. It never decides what is shown. */
export function assessEligibility(
  mine: Party | null,
  theirs: Party
): Eligibility {
  const postKind = mine?.postKind ?? theirs.postKind ?? 'definitive';
  const { source, conditions } = RULES[postKind];
  return {
    postKind,
    source,
    conditions: conditions.map(condition => ({
      condition,
      verdict: verdictOf(mine && check(condition, mine, theirs)),
    })),
  };
}
