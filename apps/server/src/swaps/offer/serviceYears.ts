import {
  SERVICE_YEARS_FIXED_DAYS,
  wholeServiceYears,
} from '@trayecto/domain/swaps/eligibility';
import { daysServedToDate } from '../../career/records/list';
import { DAY_MS } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { OfferRow } from '../tables';

/** Once read, the years stay fixed for their time, through opting out and closing. */
export async function serviceYearsFor(
  ctx: Context,
  uid: string,
  old: OfferRow | undefined
): Promise<Partial<Pick<OfferRow, 'serviceYears' | 'serviceYearsFixedUntil'>>> {
  const fixedUntil = old?.serviceYearsFixedUntil;
  if (fixedUntil && fixedUntil > ctx.clock.now()) return {};
  const days = await daysServedToDate(ctx, uid);
  if (days === null)
    return { serviceYears: null, serviceYearsFixedUntil: null };
  return {
    serviceYears: wholeServiceYears(days),
    serviceYearsFixedUntil: ctx.clock.fromNow(
      SERVICE_YEARS_FIXED_DAYS * DAY_MS
    ),
  };
}
