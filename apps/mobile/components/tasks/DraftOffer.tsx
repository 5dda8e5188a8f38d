import { fitTitle } from '@fourmost/core';
import FilePen from '@lucide/icons/icons/file-pen';
import X from '@lucide/icons/icons/x';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

interface DraftOfferProps {
  title: string;
  onRestore(): void;
  onDiscard(): void;
}

export function DraftOffer({ title, onRestore, onDiscard }: DraftOfferProps) {
  const { t } = useTranslation();
  return (
    <Banner
      icon={FilePen}
      message={t('tasks.draft.left', { title: fitTitle(title, 40).title || t('tasks.new') })}
      trailing={
        <>
          <Button variant="text" label={t('tasks.draft.restore')} onPress={onRestore} />
          <IconButton icon={X} label={t('tasks.draft.discard')} onPress={onDiscard} />
        </>
      }
    />
  );
}
