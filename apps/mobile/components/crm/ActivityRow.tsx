import { fitTitle, type Activity } from '@fourmost/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks/useDates';
import { IconBadge } from '../common/IconBadge';
import { dotted, RecordRow } from '../search/RecordRow';
import { ACTIVITY_ICONS } from './activityIcons';

/** `remark` follows the kind and the time. */
export function ActivityRow({ activity, remark }: { activity: Activity; remark?: string | false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { id, kind, summary, occurredAt } = activity;
  return (
    <RecordRow
      leading={<IconBadge icon={ACTIVITY_ICONS[kind]} />}
      title={fitTitle(summary).title}
      caption={dotted(t(`crm.kinds.${kind}`), dates.moment(occurredAt), remark)}
      onPress={() => navigation.navigate('Activity', { id })}
    />
  );
}
