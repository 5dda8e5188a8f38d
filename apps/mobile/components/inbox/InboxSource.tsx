import type { Task } from '@fourmost/core';
import { parseSource } from '@fourmost/core/source';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import ExternalLink from '@lucide/icons/icons/external-link';
import Mail from '@lucide/icons/icons/mail';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useTranslation } from '../../hooks/useTranslation';
import { RowCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';

/** The way back to the mail or event that a task was made from. */
export function InboxSource({ task }: { task: Pick<Task, 'sourceRef'> }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const source = parseSource(task.sourceRef);
  if (!source) return null;
  return (
    <RowCard>
      <ListRow
        leading={<IconBadge icon={source.kind === 'mail' ? Mail : CalendarDays} />}
        title={t(`inbox.madeFrom.${source.kind}`)}
        subtitle={t(`inbox.open.${source.provider}.${source.kind}`)}
        trailing={<Icon icon={ExternalLink} size={18} />}
        onPress={() => openLink(source.url)}
      />
    </RowCard>
  );
}
