import type { Contact } from '@fourmost/core';
import { callLink, mailLink } from '@fourmost/core/crm';
import { space } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import Mail from '@lucide/icons/icons/mail';
import Phone from '@lucide/icons/icons/phone';
import { StyleSheet } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useTranslation } from '../../hooks/useTranslation';
import { Avatar } from '../common/Avatar';
import { Button, ButtonRow } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { View } from '../common/View';
import { dotted } from '../search/RecordRow';
import { useLastContact } from './useLastContact';

function Address({ icon, children }: { icon: LucideIconData; children: string | null }) {
  return children ? (
    <View style={styles.address}>
      <Icon icon={icon} size={16} />
      <Text selectable fills>
        {children}
      </Text>
    </View>
  ) : null;
}

export function ContactCard({
  contact: { id, name, company, email, phone },
}: {
  contact: Contact;
}) {
  const { t } = useTranslation();
  const open = useOpenLink();
  const lastContact = useLastContact(id) ?? t('crm.notContacted');
  const call = phone && callLink(phone);

  return (
    <Card>
      <View style={styles.head}>
        <Avatar name={name} size={56} />
        <View style={styles.names}>
          <Text heading={2} variant="dialogTitle" selectable>
            {name}
          </Text>
          <Text variant="caption" color="muted" selectable>
            {dotted(company, lastContact)}
          </Text>
        </View>
      </View>
      <Address icon={Phone}>{phone}</Address>
      <Address icon={Mail}>{email}</Address>
      {!!(call || email) && (
        <ButtonRow>
          {!!call && (
            <Button
              variant="outline"
              icon={Phone}
              label={t('crm.call')}
              onPress={() => open(call)}
            />
          )}
          {!!email && (
            <Button
              variant="outline"
              icon={Mail}
              label={t('crm.email')}
              onPress={() => open(mailLink(email))}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  address: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
