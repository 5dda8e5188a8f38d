// Pieces of SQL with which PostgreSQL builds a reply's JSON, several times as fast as Node would.

/** An instant, spelled as `toISOString` spells it. */
export const instantOf = (column: string) =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24":"MI":"SS.MS"Z"')`;

/** The rows of `selects` as one JSON array. */
export const jsonArray = (...selects: string[]) =>
  selects.length === 0
    ? `'[]'::json`
    : `(select coalesce(json_agg(item), '[]') from ((${selects.join(') union all (')})) item)`;

const MAX_JSON_BYTES = 100_000_000;

/** `json` as text, or null if it is so long that holding it could bring the process down. */
export const boundedText = (json: string) => `(
  select text from (select ${json}::text as text offset 0) built
  where octet_length(text) <= ${MAX_JSON_BYTES})`;
