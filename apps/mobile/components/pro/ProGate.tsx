import type { ReactNode } from 'react';
import { usePro } from '../../hooks/usePro';
import type { ProFeature } from '../../navigation/routes/pro.routes';
import { onDemand } from '../common/onDemand';

export const Upgrade = onDemand(() => import('./Upgrade'));

interface ProGateProps {
  feature: ProFeature;
  /** The title of the screen that the gate stands before. */
  title: string;
  /** For a screen that holds nothing to read after a lapse. */
  needsActive?: boolean;
  children: ReactNode;
}

/** The upgrade screen, in place of a Pro screen that the user may not see. */
export function ProGate({ feature, title, needsActive, children }: ProGateProps) {
  const { status } = usePro();
  const isOpen = status === 'active' || (status === 'lapsed' && !needsActive);
  return isOpen ? children : <Upgrade title={title} feature={feature} />;
}
