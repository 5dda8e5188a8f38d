import { projectFields } from '@fourmost/core';
import Folder from '@lucide/icons/icons/folder';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../hooks/useTranslation';
import { Button, ButtonRow } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/TextField';

interface ProjectNameDialogProps {
  title: string;
  name?: string;
  /** Called after `onClose`. */
  onSave(name: string): void;
  onClose(): void;
}

const schema = projectFields.pick({ name: true });

export function ProjectNameDialog({ title, name = '', onSave, onClose }: ProjectNameDialogProps) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    initialValues: { name },
    onSubmit(cleaned) {
      onClose();
      if (cleaned.name !== name) onSave(cleaned.name);
    },
  });

  return (
    <Dialog icon={Folder} title={title} onClose={onClose}>
      <TextField
        {...form.text('name')}
        label={t('projects.name')}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        blurOnSubmit={false}
        onSubmitEditing={form.submit}
      />
      <ButtonRow>
        <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('common.save')} onPress={form.submit} />
      </ButtonRow>
    </Dialog>
  );
}
