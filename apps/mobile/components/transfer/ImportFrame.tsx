import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';

/** Each step of an import brings its own main action. */
export function ImportFrame(props: { children: ReactNode; footer?: ReactNode }) {
  const { t } = useTranslation();
  return <Screen title={t('transfer.import.title')} width="form" {...props} />;
}

export function ImportLoading() {
  return (
    <ImportFrame>
      <Skeleton />
    </ImportFrame>
  );
}
