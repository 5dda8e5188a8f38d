import Plus from '@lucide/icons/icons/plus';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { usePro } from '../../hooks/usePro';
import { useTranslation } from '../../hooks/useTranslation';
import type { Button } from '../common/Button';
import { ProviderSheet } from './ProviderSheet';
import { useConnect } from './useConnect';

interface ConnectFlowProps {
  /** Draws the button that starts it. */
  children(button: ComponentProps<typeof Button>): ReactNode;
}

/** "Connect account", and the choice of provider that follows. */
export function ConnectFlow({ children }: ConnectFlowProps) {
  const { t } = useTranslation();
  const { requirePro } = usePro();
  const { connect, isConnecting } = useConnect();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      {children({
        icon: Plus,
        label: t('inbox.connect'),
        busy: isConnecting,
        onPress: () => setChoosing(requirePro('inbox')),
      })}
      {isChoosing && <ProviderSheet onPick={connect} onClose={() => setChoosing(false)} />}
    </>
  );
}
