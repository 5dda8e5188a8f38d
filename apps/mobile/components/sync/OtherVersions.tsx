import { compareText, deleting, type Note } from '@fourmost/core';
import Files from '@lucide/icons/icons/files';
import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useDates } from '../../hooks/useDates';
import { useSave } from '../../hooks/useSave';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectorOfAll, selectorOfChildren } from '../../store/selectors/records';
import { Banner } from '../common/Banner';
import { Button, ButtonRow } from '../common/Button';
import { Card } from '../common/Card';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { KeptText } from './KeptText';

const selectVersionsOf = selectorOfChildren(
  createSelector([selectorOfAll('note')], (notes) =>
    notes.filter((note) => note.conflictOf).sort((a, b) => compareText(b.createdAt, a.createdAt)),
  ),
  (note) => note.conflictOf,
);

const removing = ({ id }: Note) => ({ intents: [deleting('note', id)] });

interface OtherVersionsProps {
  /** A task or a note. */
  itemId: string;
  /**
   * Saves `text` with `SEEN_NOTHING`, which keeps the text that it replaces. The version is then
   * taken off the list, unless this gives false.
   */
  onUse(text: string): unknown;
}

/** Texts that lost to an edit made elsewhere. Draws nothing when there are none. */
export function OtherVersions({ itemId, onUse }: OtherVersionsProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const save = useSave();
  const versions = useAppSelector((state) => selectVersionsOf(state, itemId));
  const [isOpen, setOpen] = useState(false);
  if (versions.length === 0) return null;

  async function adopt(version: Note) {
    setOpen(false);
    if ((await onUse(version.body)) !== false) await save(removing(version));
  }

  function dismiss(version: Note) {
    // The sheet would cover the Undo.
    setOpen(false);
    void save(removing(version), { message: t('sync.versions.dismissed') });
  }

  return (
    <>
      <Banner
        icon={Files}
        color="warning"
        message={t('sync.versions.banner', { count: versions.length })}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('sync.versions.title')} onClose={() => setOpen(false)}>
          <Text color="muted">{t('sync.versions.message')}</Text>
          {versions.map((version) => {
            const when = dates.moment(version.createdAt);
            return (
              <Card key={version.id}>
                <Text heading={3} variant="cardTitle">
                  {when}
                </Text>
                <KeptText text={version.body} />
                <ButtonRow>
                  <Button
                    variant="outline"
                    label={t('sync.versions.dismiss')}
                    about={when}
                    onPress={() => dismiss(version)}
                  />
                  <Button
                    label={t('sync.versions.use')}
                    about={when}
                    onPress={() => adopt(version)}
                  />
                </ButtonRow>
              </Card>
            );
          })}
        </Sheet>
      )}
    </>
  );
}
