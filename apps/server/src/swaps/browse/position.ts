import { idSchema } from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import { cursorOf, instantKey } from '../../platform/cursor';
import type { NamedOffer } from '../offer/store';

/** A list is a run of steps, each sorted freshest first. Matches take the early ones. */
export type Position = [step: number, updatedAt: string, id: string];

export type Ranked = NamedOffer & { step: number };

/** The step of every offer that is not a match. */
export const LAST_STEP = 1_000_000;

export const TOP = [
  '9999-12-31',
  'ffffffff-ffff-ffff-ffff-ffffffffffff',
] as const;

export const cursor = cursorOf<Position>(
  z.tuple([z.int().min(0).max(LAST_STEP), instantKey, idSchema])
);
