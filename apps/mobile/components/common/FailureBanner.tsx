import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import { Banner } from './Banner';

/** A failure that belongs to no one field. Draws nothing without a message. */
export function FailureBanner({ message }: { message: string | null | undefined }) {
  return message ? <Banner icon={CircleAlert} color="danger" message={message} /> : null;
}
