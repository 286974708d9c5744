import { z } from '../common/zod';

const MAX_COST_EUROS = 50;

const OUT_OF_RANGE = `Escribe un importe entre 0 y ${MAX_COST_EUROS} €`;

/** Euros, as a number or as typed: `2,50`, `2.50` or `2,5 €`. */
export const costSchema = z
  .union([z.number(), z.string().max(20)], 'Escribe un importe, como 2,50')
  .refine(
    // The sum of two amounts may arrive as 0.30000000000000004.
    cost =>
      typeof cost === 'string'
        ? /^\s*-?\d+([.,]\d\d?)?\s*€?\s*$/.test(cost)
        : Math.abs(cost * 100 - toCents(cost)) < 1e-6,
    'Escribe un importe con dos decimales como mucho, como 2,50'
  )
  .transform(cost => parseFloat(String(cost).replace(',', '.')))
  .pipe(z.number().min(0, OUT_OF_RANGE).max(MAX_COST_EUROS, OUT_OF_RANGE));

export function toCents(euros: number): number {
  return Math.round(euros * 100);
}

/** `2,50` */
export function formatEuros(euros: number): string {
  return euros.toFixed(2).replace('.', ',');
}
