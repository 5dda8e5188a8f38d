import type { Activity } from '@fourmost/core';
import { activityRef } from '@fourmost/core/crm';
import Clock from '@lucide/icons/icons/clock';
import Pencil from '@lucide/icons/icons/pencil';
import { useNavigation } from '@react-navigation/native';
import { Card, RowCard } from '../../components/common/Card';
import { Chip, ChipRow } from '../../components/common/Chip';
import { DeleteRow } from '../../components/common/DeleteRow';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { WithRecord } from '../../components/common/WithRecord';
import { ACTIVITY_ICONS } from '../../components/crm/activityIcons';
import { ContactRow } from '../../components/crm/ContactRow';
import { LinkedTasks } from '../../components/crm/LinkedTasks';
import { useDates } from '../../hooks/useDates';
import { useRecord } from '../../hooks/useRecords';
import { useRemove } from '../../hooks/useRemove';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';
import { selectFollowUpsOf } from '../../store/selectors/crm';

function ActivityDetail({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const remove = useRemove('activity');
  const { id, contactId, kind, summary, occurredAt } = activity;
  const contact = useRecord('contact', contactId);
  const followUps = useAppSelector((state) => selectFollowUpsOf(state, id));

  return (
    <Screen
      title={t('crm.activity.title')}
      actions={
        <IconButton
          icon={Pencil}
          label={t('crm.activity.edit')}
          onPress={() => navigation.navigate('EditActivity', { id })}
        />
      }
    >
      <Card>
        <ChipRow>
          <Chip icon={ACTIVITY_ICONS[kind]} label={t(`crm.kinds.${kind}`)} />
          <Chip icon={Clock} color="muted" label={dates.moment(occurredAt)} />
        </ChipRow>
        <Text variant="input" selectable>
          {summary}
        </Text>
      </Card>
      <RowCard>{contact && <ContactRow contact={contact} />}</RowCard>
      <LinkedTasks
        title={t('crm.followUp.list')}
        tasks={followUps}
        prefill={{ quadrant: 'PLAN', contactId, sourceRef: activityRef(id) }}
      />
      <RowCard>
        <DeleteRow title={t('crm.activity.delete.action')} onPress={() => remove(id, summary)} />
      </RowCard>
    </Screen>
  );
}

export default function ActivityScreen({ route }: ScreenProps<'Activity'>) {
  return (
    <WithRecord entity="activity" id={route.params.id}>
      {(activity) => <ActivityDetail activity={activity} />}
    </WithRecord>
  );
}
