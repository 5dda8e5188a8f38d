import { parse, v5 } from 'uuid';

const FOURMOST_NAMESPACE = parse('6f0c1d7e-4a44-4d0b-9b57-0f4a3c5e8d21');
const encoder = new TextEncoder();

/** The same id on every device for the same parts, so that doing a thing twice makes it once. */
export const deriveId = (...parts: (string | number)[]) =>
  v5(encoder.encode(JSON.stringify(parts)), FOURMOST_NAMESPACE);
