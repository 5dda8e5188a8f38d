import type { Activity, Contact } from '@fourmost/core';
import { space } from '@fourmost/theme';
import Pencil from '@lucide/icons/icons/pencil';
import Plus from '@lucide/icons/icons/plus';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card, RowCard } from '../../components/common/Card';
import { DeleteRow } from '../../components/common/DeleteRow';
import { IconButton } from '../../components/common/IconButton';
import { LongList } from '../../components/common/LongList';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { View } from '../../components/common/View';
import { WithRecord } from '../../components/common/WithRecord';
import { ActivityRow } from '../../components/crm/ActivityRow';
import { ContactCard } from '../../components/crm/ContactCard';
import { LinkedTasks } from '../../components/crm/LinkedTasks';
import { usePro } from '../../hooks/usePro';
import { useRemove } from '../../hooks/useRemove';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';
import { selectActivitiesOf, selectFollowUpsOf, selectTasksWith } from '../../store/selectors/crm';

function TimelineRow({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const count = useAppSelector((state) => selectFollowUpsOf(state, activity.id).length);
  return (
    <ActivityRow activity={activity} remark={count > 0 && t('crm.followUp.count', { count })} />
  );
}

function ContactDetail({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requirePro } = usePro();
  const remove = useRemove('contact');
  const { id } = contact;
  const tasks = useAppSelector((state) => selectTasksWith(state, id));
  const activities = useAppSelector((state) => selectActivitiesOf(state, id));
  const log = () => requirePro('crm') && navigation.navigate('LogActivity', { id });

  return (
    <Screen
      title={t('tasks.fields.contact')}
      scrolls={false}
      actions={
        <IconButton
          icon={Pencil}
          label={t('crm.edit')}
          onPress={() => navigation.navigate('EditContact', { id })}
        />
      }
      footer={<Button icon={Plus} label={t('crm.activity.log')} onPress={log} />}
    >
      <LongList
        items={activities}
        headingOf={() => t('crm.timeline')}
        renderRow={(activity) => <TimelineRow activity={activity} />}
        header={
          <View style={styles.block}>
            <ContactCard contact={contact} />
            <LinkedTasks
              title={t('search.kinds.open')}
              tasks={tasks}
              foldsFinished
              prefill={{ contactId: id }}
            />
          </View>
        }
        footer={
          <View style={styles.block}>
            {activities.length === 0 && (
              <Section title={t('crm.timeline')}>
                <Card>
                  <Text color="muted">{t('crm.noActivity')}</Text>
                </Card>
              </Section>
            )}
            <RowCard>
              <DeleteRow title={t('crm.delete.action')} onPress={() => remove(id, contact.name)} />
            </RowCard>
          </View>
        }
      />
    </Screen>
  );
}

export default function ContactScreen({ route }: ScreenProps<'Contact'>) {
  return (
    <WithRecord entity="contact" id={route.params.id}>
      {(contact) => <ContactDetail contact={contact} />}
    </WithRecord>
  );
}

const styles = StyleSheet.create({ block: { gap: space.lg, paddingTop: space.lg } });
