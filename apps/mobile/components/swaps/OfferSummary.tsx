import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { specialtyName } from '@trayecto/domain/catalogue/bodies';
import { madridDay } from '@trayecto/domain/common/madrid';
import type { FoundOffer } from '@trayecto/domain/swaps/finding';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { useOwnOffer } from '@/hooks/useSwaps';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDay } from '@/utils/format';
import {
  anyOf,
  nearness,
  placeOf,
  warningsOf,
  whyItMatches,
} from '@/utils/swapText';
import { Note } from './Note';

/** Who and where, how it stands to the teacher's own offer, and how fresh it is. */
export function OfferSummary({ offer }: { offer: FoundOffer }): ReactElement {
  const { t } = useTranslation();
  const mine = useOwnOffer().data;
  const when = formatRelativeDay(
    madridDay(new Date(offer.updatedAt)),
    useToday()
  );
  const near = nearness(offer, mine?.wantedMunicipalityName);
  const matched = offer.isMatch ? mine : null;
  return (
    <Column gap="md">
      <Row gap="md">
        <Avatar name={offer.firstName} />
        <Column fill>
          <AppText variant="strong">
            {offer.firstName} · {placeOf(offer)}
          </AppText>
          <AppText variant="small" tone="muted" numberOfLines={2}>
            {offer.currentPost}
          </AppText>
        </Column>
      </Row>
      <Row wrap gap="xs">
        {offer.isMatch && (
          <Badge tone="success" icon="check" label={t('swaps.offer.match')} />
        )}
        {offer.postKind && (
          <Badge tone="muted" label={t(`swaps.kind.${offer.postKind}`)} />
        )}
        {offer.isBilingual && (
          <Badge tone="info" label={t('swaps.offer.bilingual')} />
        )}
      </Row>
      <Column gap="xs">
        {matched ? (
          <>
            <Note icon="swap-horizontal">{whyItMatches(offer, matched)}</Note>
            {warningsOf(offer, matched).map(warning => (
              <Note key={warning} icon="alert-outline" tone="warning">
                {warning}
              </Note>
            ))}
          </>
        ) : (
          <>
            <Note icon="book-open-outline">
              {specialtyName(offer.body, offer.specialty)}
            </Note>
            <Note icon="arrow-right">
              {t('swaps.offer.wants', {
                provinces: anyOf(offer.desiredProvinces),
              })}
            </Note>
          </>
        )}
        {near && (
          <Note
            icon="home-outline"
            tone={(offer.closerKm ?? 0) > 0 ? 'success' : undefined}
          >
            {near}
          </Note>
        )}
        <Note icon="clock-outline" tone="muted">
          {t('swaps.offer.updated', { when })}
        </Note>
      </Column>
    </Column>
  );
}
