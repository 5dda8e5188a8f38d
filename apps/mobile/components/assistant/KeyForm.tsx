import ShieldCheck from '@lucide/icons/icons/shield-check';
import { z } from 'zod';
import { useFeedback } from '../../hooks/useFeedback';
import { useForm } from '../../hooks/useForm';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { PROVIDERS, type Provider } from '../../services/ai/providers';
import { saveKey } from '../../store/assistant/keys';
import { Button } from '../common/Button';
import { FailureBanner } from '../common/FailureBanner';
import { SecretField } from '../common/SecretField';

/** No prefix is checked, since providers change them. What a paste brings along is dropped. */
const schema = z.object({
  secret: z
    .string()
    .overwrite((typed) => typed.replace(/^\s*Bearer\s|[\s\u200B"'“”]/gi, ''))
    .min(1, 'required')
    .regex(/^[!-~]{0,1000}$/, 'invalid'),
});

interface KeyFormProps {
  provider: Provider;
  /** A saved key is being replaced, so the user has given consent already. */
  replaces: boolean;
  onSaved(): void;
}

export function KeyForm({ provider, replaces, onSaved }: KeyFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirm } = useFeedback();
  const { name, transcribes } = PROVIDERS[provider];
  const form = useForm({ schema, initialValues: { secret: '' }, onSubmit: save });

  const askConsent = () =>
    confirm({
      icon: ShieldCheck,
      title: t('assistant.consent.title', { provider: name }),
      message: [
        t('assistant.consent.sent'),
        transcribes && t('assistant.consent.audio'),
        t('assistant.consent.terms', { provider: name }),
        provider === 'GEMINI' && t('assistant.consent.gemini'),
      ]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('assistant.consent.agree'),
    });

  async function save({ secret }: z.output<typeof schema>): Promise<void> {
    if (!replaces && !(await askConsent())) return;
    await dispatch(saveKey(provider, secret));
    form.set({ secret: '' });
    onSaved();
  }

  return (
    <>
      <SecretField
        {...form.text('secret')}
        label={t('assistant.settings.key')}
        placeholder={t(replaces ? 'assistant.settings.replace' : 'assistant.settings.paste')}
        hint={t('assistant.settings.hint', { provider: name })}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <FailureBanner message={form.failure} />
      {(!replaces || form.dirty) && (
        <Button label={t('assistant.settings.save')} onPress={form.submit} />
      )}
    </>
  );
}
