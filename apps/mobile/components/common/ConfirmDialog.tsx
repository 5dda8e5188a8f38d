import type { ReactNode } from 'react';
import type { Question } from '../../hooks/useFeedback';
import { useTranslation } from '../../hooks/useTranslation';
import { Button, ButtonRow } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface ConfirmDialogProps extends Question {
  onAnswer(confirmed: boolean): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  onAnswer,
  children,
  ...head
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const answers = (
    <ButtonRow>
      {cancelLabel !== null && (
        <Button
          variant="outline"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => onAnswer(false)}
        />
      )}
      <Button
        variant={head.color === 'danger' ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onAnswer(true)}
      />
    </ButtonRow>
  );
  return (
    <Dialog {...head} foot={answers} onClose={() => onAnswer(false)}>
      {children}
      <Text color="muted">{message}</Text>
    </Dialog>
  );
}
