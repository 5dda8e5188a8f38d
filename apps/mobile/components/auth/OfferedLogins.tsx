import LogIn from '@lucide/icons/icons/log-in';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { failureText } from '../../locales/errorText';
import type { Login } from '../../services/auth/auth';
import { signInWithPassword } from '../../store/account';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

/** A row for each account that the app's entry offers in one tap. */
export function OfferedLogins() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notify } = useFeedback();
  const { offeredLogins } = useServices();

  async function signInAs({ email, password }: Login) {
    try {
      await dispatch(signInWithPassword({ email, password }));
    } catch (thrown) {
      notify({ message: failureText(t, thrown) });
    }
  }

  if (offeredLogins.length === 0) return null;
  return (
    <RowCard>
      {offeredLogins.map((login) => (
        <ListRow
          key={login.email}
          icon={LogIn}
          title={login.name}
          value={login.email}
          trailing={null}
          onPress={() => signInAs(login)}
        />
      ))}
    </RowCard>
  );
}
