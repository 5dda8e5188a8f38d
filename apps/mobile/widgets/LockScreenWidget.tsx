import { Notice } from './Frame';
import type { WidgetProps } from './parts';

/** The only widget that Android may put on a lock screen. */
export function LockScreenWidget(props: WidgetProps) {
  return <Notice {...props} notice={props.snapshot.lockScreen} />;
}
