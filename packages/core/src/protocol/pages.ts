import { Refusal } from '../api/errors';

export const PAGE_BYTES = 500_000;

/** An account's newest version, and the random token that was stored with it. */
export interface Head {
  version: number;
  token: number;
}

/** A device has every change up to `position`, read when the account stood at this head. */
export interface Cursor extends Head {
  position: number;
}

/** Follows the clock, so that a database restored from a backup reuses no version. */
export const nextVersion = (last: number, now: number) => Math.max(last + 1, now);

const formatCursor = ({ position, version, token }: Cursor) => `${position}.${version}.${token}`;

export function parseCursor(text: string): Cursor {
  const parts = /^(\d{1,15})\.(\d{1,15})\.(\d{1,15})$/.exec(text);
  if (!parts) throw new Refusal('CURSOR_UNKNOWN');
  return { position: Number(parts[1]), version: Number(parts[2]), token: Number(parts[3]) };
}

/** The version that fills a page, given row sizes in version order. Null if they all fit. */
export function pageEnd(sizes: Iterable<{ version: number; bytes: number }>) {
  let total = 0;
  for (const { version, bytes } of sizes) {
    total += bytes;
    if (total >= PAGE_BYTES) return version;
  }
  return null;
}

/** The fields of a reply that say how far a page reaches. */
export function pageMarks({ version, token }: Head, end: number | null) {
  const position = end ?? version;
  return { cursor: formatCursor({ position, version, token }), version, more: position < version };
}
