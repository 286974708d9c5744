import type { Profile } from '@trayecto/domain/accounts/profile';
import type { ServiceRecord } from '@trayecto/domain/career/record';
import { fold } from '@trayecto/domain/common/text';
import type { z } from '@trayecto/domain/common/zod';
import type { offerFormSchema, OwnOffer } from '@trayecto/domain/swaps/offer';
import { withoutCode } from './careerText';

export type OfferValues = z.input<typeof offerFormSchema>;

export type OfferDraft = Partial<OfferValues> &
  Pick<OwnOffer, 'municipalityName' | 'wantedMunicipalityName'>;

/** What the form opens with: the offer, or else what is known of the teacher. */
export function offerDraft(
  offer: OwnOffer | null,
  profile: Profile,
  post: ServiceRecord | null | undefined
): OfferDraft {
  if (offer) return { ...offer, postKind: offer.postKind ?? undefined };
  // The profile's town may be that of an earlier school, or of another province.
  const isTownOfPost =
    profile.municipality?.startsWith(profile.province) &&
    (!post?.locality ||
      fold(post.locality) === fold(profile.municipalityName ?? ''));
  return {
    body: profile.body,
    specialty: profile.specialty,
    province: profile.province,
    currentPost: withoutCode(post?.schoolName ?? profile.schoolName ?? ''),
    desiredProvinces: [],
    isBilingual: false,
    municipality: isTownOfPost ? profile.municipality : null,
    municipalityName: isTownOfPost ? profile.municipalityName : null,
    wantedMunicipality: null,
    wantedMunicipalityName: null,
    note: null,
    facts: null,
  };
}
