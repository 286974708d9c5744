import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { MESSAGE, published } from './testing/marks';
import { fullServer } from './testing/world';

const { ctx, populate } = await fullServer();
const { owner, partner, editor } = await populate();
await editor.post('/blocks', { uid: owner.uid });
await ctx.jobs.drain();
const { body: exported } = await owner.get('/account/export');

const select = async (query: string) =>
  (await ctx.db.execute<any>(sql.raw(query))).rows;

/**
 * Each column that names a teacher: the key under which its rows are exported,
 * the row's columns that are left out as secret, another's or bookkeeping, and
 * the condition that a row must meet.
 */
const EXPORTED = {
  'accounts.uid': ['account', 'password_hash is_sample'],
  'password_resets.uid': ['account', 'token_hash'],
  'sessions.uid': ['sessions', 'token_hash'],
  'profiles.uid': ['profile'],
  'service_records.uid': ['serviceRecords'],
  'sync_runs.uid': ['syncRuns'],
  'swap_offers.uid': ['swapOffer', 'serial'],
  'routes.driver_uid': ['routes', 'keys words cost_cents is_closed'],
  'bookings.passenger_uid': ['bookings', 'driver_uid'],
  'bookings.driver_uid': ['bookingsReceived', 'passenger_uid'],
  'conversation_members.uid': [
    'conversations',
    'other_uid read_number is_in_use',
  ],
  'messages.sender_uid': ['conversations', 'number client_id'],
  'notifications.uid': ['notifications', 'dedupe_hash'],
  'blocks.uid': ['blocks'],
  'reports.reporter_uid': ['reports', 'author_uid snapshot status'],
  'reports.author_uid': [
    'reportsAboutMe',
    'id reporter_uid reason target_id created_at',
    "target_type = 'offer'",
  ],
};

const NOT_EXPORTED = {
  'blocks.blocked_uid': 'the secret of whoever blocked',
  'conversation_members.other_uid': "the other member's side",
  'notification_counters.uid': "the last notification's id",
  'swap_wishes.uid': 'an index of the offer',
};

/** Tables in which no column names a teacher. */
const OTHER_TABLES = {
  conversations: "exported with the member's side",
  route_keys: 'an index of routes',
  swap_spells: 'when the offer was announced',
  swap_pairs: 'which matches were announced',
  swap_tallies: 'how many matches were announced today',
  rate_limits: 'counters under a hash, for two hours',
  calls: 'public',
  news: 'public',
  schools: 'public',
  holiday_edits: 'public',
  imported_items: "the importers'",
  source_checks: "the importers'",
  seeded_samples: "local mode's",
};

function valuesIn(json: unknown): string[] {
  if (json === null) return [];
  if (typeof json === 'object') return Object.values(json!).flatMap(valuesIn);
  const text = String(json);
  return [/^[\d-]{10}T/.test(text) ? new Date(text).toISOString() : text];
}

it('has a decision for every table, and every column that names a teacher', async () => {
  const places = await select(`
    select table_name || coalesce('.' || teachers.attname, '') as place
    from information_schema.tables left join pg_attribute as teachers
      on attrelid = format('%I.%I', table_schema, table_name)::regclass
      and atttypid = 'uuid'::regtype and (attname ~ '(^|_)uid$' or exists (
        select from pg_constraint where conrelid = attrelid
          and attnum = any(conkey) and confrelid = 'accounts'::regclass))
    where table_schema = 'public'`);
  expect(places.map(({ place }) => place).sort()).toEqual(
    Object.keys({ ...EXPORTED, ...NOT_EXPORTED, ...OTHER_TABLES }).sort()
  );
});

it.each(Object.keys(EXPORTED))('gives every value of %s', async place => {
  const [table, column] = place.split('.');
  const [key, leftOut = '', only = 'true'] = EXPORTED[place];
  const rows = await select(`
    select to_jsonb(stored) - '{${[column, ...leftOut.split(' ').filter(Boolean)]}}'::text[] as json
    from ${table} as stored where ${column} = '${owner.uid}' and ${only}`);
  const given = valuesIn(exported[key]);
  const missing = rows.flatMap(({ json }) =>
    Object.keys(json).filter(name =>
      valuesIn(json[name]).some(value => !given.includes(value))
    )
  );
  expect(rows.length).toBeGreaterThan(0);
  expect(missing).toEqual([]);
});

it('gives away no reporter, not even by saying that a message was reported', async () => {
  const stored = await select(
    `select target_type from reports where author_uid = '${owner.uid}'`
  );
  expect(stored).toContainEqual({ target_type: 'message' });
  expect(exported.reportsAboutMe).toEqual([
    {
      targetType: 'offer',
      snapshot: published('destino'),
      status: 'open',
      month: ctx.clock.today().slice(0, 7),
    },
  ]);
  const text = JSON.stringify(exported);
  for (const theirs of [partner.uid, partner.email, 'Molesta', 'Es falsa'])
    expect(text).not.toContain(theirs);
});

it('gives each message as the thread does, whatever its characters', async () => {
  const { id } = exported.conversations.find(
    ({ contextType }) => contextType === 'swap'
  );
  const thread = `/conversations/${id}/messages`;
  const text = 'Dijo "sí"},{ \\n\ny\tse fue 🚗';
  await partner.post(thread, { clientId: randomUUID(), text });
  const messages = (await owner.getAll(thread)).reverse();
  const { conversations } = (await owner.get('/account/export')).body;
  expect(messages.map(each => each.text)).toEqual([
    MESSAGE,
    'Me interesa',
    text,
  ]);
  expect(conversations.find(each => each.id === id).messages).toEqual(
    messages.map(({ id, senderUid, text, sentAt }) => ({
      id,
      isMine: senderUid === owner.uid,
      text,
      sentAt,
    }))
  );
});
