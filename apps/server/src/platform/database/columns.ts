import { date, timestamp, uuid } from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from the builders' inferred types. */

export const id = () => uuid().primaryKey().defaultRandom();

/** Milliseconds, as in JavaScript: finer ones would make cursors skip rows. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** Read and written as `YYYY-MM-DD`. */
export const day = () => date({ mode: 'string' });
