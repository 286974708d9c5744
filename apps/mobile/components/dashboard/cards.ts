import type { ComponentType } from 'react';
import type { TeacherStatus } from '@trayecto/domain/accounts/profile';
import { HolidaysCard } from '@/components/calendar/HolidaysCard';
import { CallsCard } from '@/components/bulletins/CallsCard';
import { PublicationCard } from '@/components/bulletins/PublicationCard';
import { CurrentPostCard } from '@/components/career/CurrentPostCard';
import { ServiceCard } from '@/components/career/ServiceCard';
import { SwapsCard } from '@/components/swaps/SwapsCard';
import { TodaysRidesCard } from '@/components/rides/TodaysRidesCard';

type CardName =
  | 'currentPost'
  | 'service'
  | 'holidays'
  | 'rides'
  | 'calls'
  | 'publication'
  | 'swaps';

export const CARDS: Record<CardName, ComponentType> = {
  calls: CallsCard,
  currentPost: CurrentPostCard,
  holidays: HolidaysCard,
  publication: PublicationCard,
  rides: TodaysRidesCard,
  service: ServiceCard,
  swaps: SwapsCard,
};

/** A teacher in post needs the day ahead; one who waits needs the calls. */
export const CARD_ORDER: Record<TeacherStatus, CardName[]> = {
  active: ['currentPost', 'holidays', 'rides', 'calls', 'swaps', 'service'],
  awaiting: [
    'calls',
    'publication',
    'swaps',
    'service',
    'currentPost',
    'holidays',
  ],
};
