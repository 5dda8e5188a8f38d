import Crown from '@lucide/icons/icons/crown';
import ListOrdered from '@lucide/icons/icons/list-ordered';
import Trash from '@lucide/icons/icons/trash';
import { Passage } from '../../components/about/Passage';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';

/** Open to everyone in a browser: Google Play requires such a page. */
export default function AccountDeletionScreen({ navigation }: ScreenProps<'AccountDeletion'>) {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector((state) => state.session.phase === 'signedIn');
  return (
    <Screen title={t('about.deletion.title')} width="form">
      <Passage
        icon={ListOrdered}
        title={t('about.deletion.how.title')}
        text={t('about.deletion.how.text')}
      />
      {isSignedIn ? (
        <Button
          label={t('about.deletion.openSettings')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Settings' })}
        />
      ) : (
        <Button label={t('auth.signIn')} onPress={() => navigation.popTo('SignIn')} />
      )}
      <Passage
        icon={Trash}
        color="danger"
        title={t('about.deletion.what.title')}
        text={t('about.deletion.what.text')}
      />
      <Passage
        icon={Crown}
        color="warning"
        title={t('about.deletion.pro.title')}
        text={t('about.deletion.pro.text')}
      />
    </Screen>
  );
}
