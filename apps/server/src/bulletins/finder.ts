import {
  desc,
  getTableColumns,
  getTableName,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { prepared } from '../platform/database/prepared';
import type { Db } from '../platform/database/types';
import type { BulletinTable, RowOf } from './tables';

const RECENT_ROWS = sql.raw('2000');

export interface Search {
  /** From `termsQuery`. */
  query: string;
  /** The date and number of the last row already seen. */
  after: [date: string, number: number] | null;
  rows: number;
}

export interface Stamped {
  /** Names a row as it is now: any change to it gives another. */
  stamp: string;
}

type Finder<Row> = (db: Db, search: Search) => Promise<Row[]>;

/**
 * Finds a table's newest matches. What is common fills a page from the latest
 * rows, and what does not is rare enough to collect through the index of terms.
 * Left to choose, the planner misjudges words and reads the whole table.
 */
function finder<Row>(
  table: BulletinTable,
  date: Column,
  wanted: 'rows' | 'stamps'
): Finder<Row> {
  const { terms, ...columns } = getTableColumns(table);
  const { id, number } = columns;
  const stamp = sql`${number} || '.' || xmin::text`;
  const matches = sql`@@ ${sql.placeholder('query')}::tsquery`;
  const isOlder = sql`(${date}, ${number})
    < (${sql.placeholder('date')}, ${sql.placeholder('number')})`;

  // The subquery hides the limit, so that PostgreSQL keeps one plan.
  // eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives the statement's type.
  const statement = (name: string, candidates: SQL) =>
    prepared(db =>
      db
        .select({ ...(wanted === 'rows' && columns), stamp })
        .from(table)
        .where(
          sql`${id} = any(array(${candidates}
            order by dated desc, number desc limit (select ${sql.placeholder('rows')}::int)))`
        )
        .orderBy(desc(date), desc(number))
        .prepare(`${name}_${getTableName(table)}_${wanted}`)
    );
  const recent = statement(
    'recent',
    sql`select id from (
      select id, ${date} as dated, number, terms from ${table} where ${isOlder}
      order by dated desc, number desc limit ${RECENT_ROWS}
    ) as latest where terms ${matches}`
  );
  const rare = statement(
    'rare',
    sql`with matching as materialized (
      select id, ${date} as dated, number from ${table} where ${terms} ${matches}
    ) select id from matching
    where (dated, number) < (${sql.placeholder('date')}, ${sql.placeholder('number')})`
  );

  return async (db, { query, after, rows }) => {
    const [from, fromNumber] = after ?? ['infinity', 0];
    const values = { query, rows, date: from, number: fromNumber };
    const page = await recent(db).execute(values);
    const found = page.length === rows ? page : await rare(db).execute(values);
    return found as Row[];
  };
}

export const finderOf = <Table extends BulletinTable>(
  table: Table,
  date: Column
): Finder<RowOf<Table> & Stamped> => finder(table, date, 'rows');

export const stampFinderOf = (
  table: BulletinTable,
  date: Column
): Finder<Stamped> => finder(table, date, 'stamps');
