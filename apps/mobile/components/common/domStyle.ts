import type { CSSProperties } from 'react';
import { unstable_createElement } from 'react-native-web';

interface DomStyle {
  className: string;
  style?: CSSProperties;
}

/** One sequence of style objects, and those that continue it. */
interface Sequence {
  resolved?: DomStyle;
  longer?: WeakMap<object, Sequence>;
}

/** The page's style sheet gives views and text React Native's defaults. A span inherits. */
const BASES = { view: {}, text: {}, span: {} } satisfies Record<string, Sequence>;

function follow(sequence: Sequence, style: unknown): Sequence {
  if (!style) return sequence;
  if (Array.isArray(style)) return style.reduce(follow, sequence);
  let next = (sequence.longer ??= new WeakMap()).get(style);
  if (!next) sequence.longer.set(style, (next = {}));
  return next;
}

/** A browser element's props for a React Native `style`, worked out once for each combination. */
export function domStyle(base: keyof typeof BASES, style: unknown): DomStyle {
  const sequence = follow(BASES[base], style);
  if (!sequence.resolved) {
    const { props } = unstable_createElement('div', { style });
    sequence.resolved = { className: `${base} ${props.className ?? ''}`, style: props.style };
  }
  return sequence.resolved;
}
