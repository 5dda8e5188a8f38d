import { fitTitle, type Activity } from '@fourmost/core';
import { snippetOf, type Terms } from '@fourmost/core/search';
import { useNavigation } from '@react-navigation/native';
import { useDates } from '../../hooks/useDates';
import { useRecord } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { IconBadge } from '../common/IconBadge';
import { dotted, RecordRow } from '../search/RecordRow';
import { ACTIVITY_ICONS } from './activityIcons';

interface ActivityRowProps {
  activity: Activity;
  /** Follows the kind and the time. */
  remark?: string | false;
  terms?: Terms;
}

export function ActivityRow({ activity, remark, terms = [] }: ActivityRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { id, kind, summary, occurredAt } = activity;
  return (
    <RecordRow
      leading={<IconBadge icon={ACTIVITY_ICONS[kind]} />}
      title={snippetOf(summary, terms) ?? fitTitle(summary).title}
      terms={terms}
      caption={dotted(t(`crm.kinds.${kind}`), dates.moment(occurredAt), remark)}
      onPress={() => navigation.navigate('Activity', { id })}
    />
  );
}

/** Away from its contact's timeline, an activity says whose it is. */
export function ActivityWithContact(props: Omit<ActivityRowProps, 'remark'>) {
  const contact = useRecord('contact', props.activity.contactId);
  return <ActivityRow {...props} remark={contact?.name} />;
}
