import { getTableColumns, sql, type SQL, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/** For `onConflictDoUpdate`: every column takes the offered value, but those `kept`. */
export function offeredValues<Target extends Table>(
  table: Target,
  kept: (keyof Target['$inferSelect'])[]
): Record<string, SQL> {
  return Object.fromEntries(
    Object.keys(getTableColumns(table))
      .filter(name => !kept.includes(name))
      .map(name => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`])
  );
}
