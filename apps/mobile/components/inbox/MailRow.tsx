import { dayOf, daysBetween } from '@fourmost/core';
import type { MailItem } from '@fourmost/core/inbox';
import { radius } from '@fourmost/theme';
import { useDates } from '../../hooks/useDates';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Avatar } from '../common/Avatar';
import { View } from '../common/View';
import { senderOf } from './itemNames';
import { ItemRow } from './ItemRow';

export function MailRow({ mail }: { mail: MailItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const { isCramped } = useLayout();
  const sender = senderOf(t, mail);

  function arrival() {
    const day = dayOf(mail.receivedAt);
    const age = daysBetween(day, dates.today);
    if (age === 0) return dates.time(mail.receivedAt);
    return age > 1 && age < 7 ? dates.weekday(day) : dates.short(day);
  }

  return (
    <ItemRow
      item={mail}
      facts={[sender, arrival()]}
      isStrong={mail.isUnread}
      leadingLabel={mail.isUnread ? t('inbox.unread') : undefined}
      leading={
        !isCramped && (
          <View style={styles.sender}>
            <Avatar name={sender} />
            {mail.isUnread && <View style={styles.unread} />}
          </View>
        )
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  sender: { position: 'relative' },
  unread: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
}));
