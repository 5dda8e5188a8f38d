import { RowCard } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { ProGate } from '../../components/pro/ProGate';
import { AddingSteps } from '../../components/widgets/AddingSteps';
import { MatrixPreview, TasksPreview } from '../../components/widgets/HomePreviews';
import { LockScreenPreview } from '../../components/widgets/LockScreenPreview';
import { LockScreenTitlesRow } from '../../components/widgets/LockScreenTitlesRow';
import { Showcase } from '../../components/widgets/Showcase';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';

function Previews() {
  const snapshot = useAppSelector((state) => state.widgets?.snapshot);
  if (!snapshot) return <Skeleton />;
  return (
    <>
      <Showcase kind="matrix">
        <MatrixPreview snapshot={snapshot} />
        <MatrixPreview snapshot={snapshot} isSmall />
      </Showcase>
      <Showcase kind="tasks">
        <TasksPreview snapshot={snapshot} />
      </Showcase>
      <Showcase kind="lockScreen">
        <LockScreenPreview snapshot={snapshot} />
      </Showcase>
    </>
  );
}

export default function WidgetsScreen() {
  const { t } = useTranslation();
  return (
    <ProGate feature="widgets" title={t('widgets.title')} needsActive>
      <Screen title={t('widgets.title')} width="form">
        <Text color="muted">{t('widgets.offline')}</Text>
        <Previews />
        <RowCard>
          <LockScreenTitlesRow />
        </RowCard>
        <AddingSteps />
      </Screen>
    </ProGate>
  );
}
