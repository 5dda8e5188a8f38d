import type { ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import Check from '@lucide/icons/icons/check';
import Inbox from '@lucide/icons/icons/inbox';
import LayoutGrid from '@lucide/icons/icons/layout-grid';
import Mic from '@lucide/icons/icons/mic';
import Users from '@lucide/icons/icons/users';
import { useLayout } from '../../hooks/useLayout';
import { useTranslation } from '../../hooks/useTranslation';
import { PRO_FEATURES, type ProFeature } from '../../navigation/routes/pro.routes';
import { RowCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';

const BADGES: Record<ProFeature, { icon: LucideIconData; color: ColorName }> = {
  crm: { icon: Users, color: 'primary' },
  inbox: { icon: Inbox, color: 'warning' },
  voice: { icon: Mic, color: 'danger' },
  widgets: { icon: LayoutGrid, color: 'success' },
};

/** What Pro holds, starting with what the user came for. */
export function Benefits({ first = 'crm' }: { first?: ProFeature }) {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  return (
    <RowCard>
      {[...new Set([first, ...PRO_FEATURES])].map((feature) => (
        <ListRow
          key={feature}
          leading={!isCramped && <IconBadge {...BADGES[feature]} />}
          title={t(`pro.features.${feature}.name`)}
          subtitle={t(`pro.features.${feature}.about`)}
          trailing={!isCramped && <Icon icon={Check} size={18} color="success" />}
        />
      ))}
    </RowCard>
  );
}
