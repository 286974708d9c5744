/** JSON that is text already, such as the database's: too large to parse and write again. */
export class RawJson {
  constructor(readonly text: string) {}
}

/** Any of the object's own values may be `RawJson`. */
export function objectJson(object: Record<string, unknown>): string {
  const members = Object.entries(object).map(
    ([key, value]) =>
      `${JSON.stringify(key)}:${value instanceof RawJson ? value.text : JSON.stringify(value ?? null)}`
  );
  return `{${members.join(',')}}`;
}
