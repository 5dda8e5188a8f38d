import { onDemand } from '../common/onDemand';

/** Runs no HTML, loads no image, and links only to the web, mail and the phone. */
export const Markdown = onDemand(() => import('./MarkdownPages'));
