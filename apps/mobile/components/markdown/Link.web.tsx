import { Span } from '../common/BareText';
import type { LinkProps } from './Link';

/** A real anchor, which the keyboard reaches and whose address the browser shows. */
export function Link({ href, ...text }: LinkProps) {
  return (
    <a href={href} target="_blank" rel="noopener noreferrer" style={{ textDecoration: 'none' }}>
      <Span {...text} />
    </a>
  );
}
