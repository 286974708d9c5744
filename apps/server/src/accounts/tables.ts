import type { TeacherStatus } from '@trayecto/domain/accounts/profile';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

export const accounts = pgTable(
  'accounts',
  {
    uid: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    passwordHash: text(),
    googleSubject: text().unique('accounts_google_subject_unique'),
    isEditor: boolean().notNull().default(false),
    /** Made by local mode, with a password that is public. */
    isSample: boolean().notNull().default(false),
    disclaimerVersion: text().notNull(),
    disclaimerAcceptedAt: instant().notNull(),
    pushToken: text().unique('accounts_push_token_unique'),
    suspendedAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    index('accounts_editors')
      .on(table.uid)
      .where(sql`${table.isEditor}`),
  ]
);

/** A column for the teacher whom a row belongs to, and is deleted with. Index it. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from the builder's inferred type.
export const owner = () =>
  uuid()
    .notNull()
    .references(() => accounts.uid, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    uid: owner(),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
  },
  table => [index('sessions_by_teacher').on(table.uid)]
);

/** A teacher's latest link for a forgotten password. */
export const passwordResets = pgTable('password_resets', {
  uid: owner().primaryKey(),
  tokenHash: text().notNull().unique('password_resets_token_unique'),
  expiresAt: instant().notNull(),
});

export const profiles = pgTable(
  'profiles',
  {
    uid: owner().primaryKey(),
    displayName: text().notNull(),
    province: text().notNull(),
    body: text().notNull(),
    specialty: text().notNull(),
    status: text().$type<TeacherStatus>().notNull(),
    schoolName: text(),
    municipality: text(),
    notifyCalls: boolean().notNull().default(true),
    notifyRides: boolean().notNull().default(true),
    notifySwaps: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  table => [index('profiles_by_province').on(table.province)]
);
