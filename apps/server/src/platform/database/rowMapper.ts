import { Column, is, SQL, type DriverValueDecoder } from 'drizzle-orm';

type Decoder = DriverValueDecoder<unknown, unknown>;

/** What both of Drizzle's drivers keep on a prepared statement. */
interface Statement {
  fields?: { path: string[]; field: unknown }[];
  customResultMapper?: (rows: unknown[][]) => object[];
}

function decoderOf(field: unknown): Decoder | undefined {
  if (is(field, Column)) return field;
  return is(field, SQL) ? (field as { decoder?: Decoder }).decoder : undefined;
}

/**
 * Drizzle works out each field's kind again for every row, which costs more
 * than the query. This does it once. Nested selections keep Drizzle's way.
 */
export function mapRowsDirectly(query: object): void {
  const statement: Statement = query;
  const { fields = [] } = statement;
  const decoders = fields.flatMap(
    ({ path, field }) => (path.length === 1 && decoderOf(field)) || []
  );
  if (fields.length === 0 || decoders.length < fields.length) return;

  const names = fields.map(({ path }) => path[0]!);
  const blank: Record<string, unknown> = Object.fromEntries(
    names.map(name => [name, null])
  );
  statement.customResultMapper = rows =>
    rows.map(cells => {
      const row = { ...blank };
      for (let at = 0; at < cells.length; at++)
        if (cells[at] !== null)
          row[names[at]!] = decoders[at]!.mapFromDriverValue(cells[at]);
      return row;
    });
}
