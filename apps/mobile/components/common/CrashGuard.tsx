import LifeBuoy from '@lucide/icons/icons/life-buoy';
import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function CrashScreen({ onLeave }: { onLeave(): void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={LifeBuoy}
        color="warning"
        title={t('about.crash.title')}
        message={t('about.crash.message')}
        action={{ label: t('about.toStart'), onPress: onLeave }}
      />
    </Screen>
  );
}

interface CrashGuardProps {
  children: ReactNode;
  /** Moves away from what crashed, before it is drawn again. */
  onLeave?(): void;
}

/** Catches a screen that fails to draw. The store and its queue live above it and carry on. */
export class CrashGuard extends Component<CrashGuardProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch() {
    hideSplash();
  }

  private readonly leave = () => {
    this.props.onLeave?.();
    this.setState({ hasCrashed: false });
  };

  override render() {
    return this.state.hasCrashed ? <CrashScreen onLeave={this.leave} /> : this.props.children;
  }
}
