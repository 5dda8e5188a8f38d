import { MESSAGE_MAX } from '@fourmost/core/assistant';
import { radius, size, space } from '@fourmost/theme';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import Square from '@lucide/icons/icons/square';
import { useLayout } from '../../hooks/useLayout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { problemText } from '../../locales/errorText';
import { draftTyped, selectDraft } from '../../store/slices/assistantSlice';
import { Icon } from '../common/Icon';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';
import { View } from '../common/View';
import { messageInputProps } from './messageInputProps';
import { useIsSettled } from './useIsSettled';

interface ComposerProps {
  isBusy: boolean;
  disabled: boolean;
  onSend(question: string): void;
  onCancel(): void;
}

export function Composer({ isBusy, disabled, onSend, onCancel }: ComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCramped } = useLayout();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectDraft);
  const question = draft.trim();
  const isTooLong = question.length > MESSAGE_MAX;
  const canSend = !disabled && !isBusy && !isTooLong && question !== '';
  const canCancel = useIsSettled(isBusy);
  const send = () => canSend && onSend(question);
  const input = messageInputProps(send);

  return (
    <View style={styles.composer}>
      <View style={[styles.field, disabled && styles.idle]}>
        <TextField
          {...input}
          label={t('assistant.chat.prompt')}
          labelInside
          placeholder={t(isCramped ? 'assistant.chat.shortPrompt' : 'assistant.chat.prompt')}
          multiline
          value={isBusy ? '' : draft}
          readOnly={disabled || isBusy}
          aria-disabled={disabled}
          error={isTooLong ? problemText(t, { kind: 'tooLong', max: MESSAGE_MAX }) : undefined}
          enterKeyHint="send"
          onChangeText={(text) => dispatch(draftTyped(text))}
          style={[styles.input, input.style]}
        />
      </View>
      <Touchable
        label={t(isBusy ? 'common.cancel' : 'assistant.chat.send')}
        disabled={!canSend && !canCancel}
        onPress={isBusy ? onCancel : send}
        style={[styles.button, !canSend && !isBusy && styles.idle]}
      >
        <Icon icon={isBusy ? Square : ArrowUp} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: { flex: 1 },
  input: { minHeight: size.touch, maxHeight: 140, paddingVertical: space.sm + 2 },
  button: {
    width: size.touch + space.xs,
    height: size.touch + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    borderRadius: radius.control,
  },
  idle: { opacity: 0.45 },
}));
