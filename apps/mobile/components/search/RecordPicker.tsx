import { creating, type Contact, type Project } from '@fourmost/core';
import { matchContacts, matchProjects } from '@fourmost/core/search';
import { space } from '@fourmost/theme';
import Plus from '@lucide/icons/icons/plus';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLanguage';
import { useMatches, useTerms } from '../../hooks/useMatches';
import { usePro } from '../../hooks/usePro';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectContacts } from '../../store/selectors/crm';
import { selectProjects } from '../../store/selectors/projects';
import { Button } from '../common/Button';
import { OptionRow } from '../common/ListRow';
import { LongList } from '../common/LongList';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { View } from '../common/View';

interface RecordPickerProps {
  entity: 'project' | 'contact';
  value: string | null;
  /** Called after `onClose`. Null takes the link away. */
  onPick(id: string | null): void;
  onClose(): void;
}

type Choice = Pick<Project, 'id' | 'name'> &
  Partial<Pick<Contact, 'company'> & Pick<Project, 'status'>>;

const NOTHING: readonly never[] = [];

/** Closed projects are offered only when they are searched for, or chosen already. */
function useChoices(entity: RecordPickerProps['entity'], value: string | null, query: string) {
  const { t } = useTranslation();
  const locale = useLocale();
  const terms = useTerms(query);
  const projects = useAppSelector((state) =>
    entity === 'project' ? selectProjects(state, locale) : NOTHING,
  );
  const contacts = useAppSelector((state) =>
    entity === 'contact' ? selectContacts(state, locale) : NOTHING,
  );
  const found: readonly Choice[] = {
    project: useMatches(matchProjects, projects, terms),
    contact: useMatches(matchContacts, contacts, terms),
  }[entity];

  return useMemo((): readonly Choice[] => {
    if (terms.length > 0) return found;
    const current = found.filter(({ id, status }) => status !== 'CLOSED' || id === value);
    return [{ id: '', name: t('common.none') }, ...current];
  }, [found, t, terms, value]);
}

/** Finds a project or a contact by typing, or makes one by that name. */
export default function RecordPicker({ entity, value, onPick, onClose }: RecordPickerProps) {
  const { t } = useTranslation();
  const save = useSave();
  const { newId } = useServices();
  const mayCreate = usePro().status === 'active' || entity === 'project';
  const [query, setQuery] = useState('');
  const choices = useChoices(entity, value, query);
  const name = query.trim();
  const isNewName =
    name !== '' && !choices.some((choice) => choice.name.toLowerCase() === name.toLowerCase());

  function pick(id: string) {
    onClose();
    onPick(id || null);
  }

  function pickTheOnlyMatch() {
    const [match, rival] = name ? choices : [];
    if (match && !rival) pick(match.id);
  }

  async function create() {
    const id = newId();
    if (await save({ intents: [creating(entity, id, { name })] })) pick(id);
  }

  return (
    <Sheet title={t(`tasks.fields.${entity}`)} scrolls={false} onClose={onClose}>
      <View style={styles.head}>
        <SearchField
          label={t(mayCreate ? 'search.orCreate' : 'search.title')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={pickTheOnlyMatch}
        />
        {mayCreate && isNewName && (
          <Button
            variant="outline"
            icon={Plus}
            label={t('search.create', { name })}
            onPress={create}
          />
        )}
        {choices.length === 0 && (
          <Text role="status" color="muted" centered>
            {t('search.none.title')}
          </Text>
        )}
      </View>
      <LongList
        items={choices}
        query={name}
        renderRow={({ id, name: title, company, status }) => (
          <OptionRow
            title={title}
            subtitle={status === 'CLOSED' ? t('projects.closed') : company}
            selected={id === (value ?? '')}
            onPress={() => pick(id)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ head: { gap: space.lg, paddingHorizontal: space.lg } });
