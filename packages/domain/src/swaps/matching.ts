import { postKindSchema, type PostKind, type SwapOffer } from './offer';

type Subject = Pick<SwapOffer, 'body' | 'specialty'>;
export type Move = Pick<SwapOffer, 'province' | 'desiredProvinces'>;

export const shareSpecialty = (a: Subject, b: Subject): boolean =>
  a.body === b.body && a.specialty === b.specialty;

export const wantsPostOf = (mover: Move, holder: Move): boolean =>
  mover.desiredProvinces.includes(holder.province);

export function offersMatch(a: Subject & Move, b: Subject & Move): boolean {
  return shareSpecialty(a, b) && wantsPostOf(a, b) && wantsPostOf(b, a);
}

export const POST_KINDS = [...postKindSchema.options, null];

/** True only when both kinds are known. */
export const kindsDiffer = (a: PostKind | null, b: PostKind | null): boolean =>
  a !== null && b !== null && a !== b;

/** Lower ranks first: the same kind, then an unsaid one, then the other. */
export function kindRank(
  mine: PostKind | null,
  theirs: PostKind | null
): number {
  if (mine === null || mine === theirs) return 0;
  return theirs === null ? 1 : 2;
}
