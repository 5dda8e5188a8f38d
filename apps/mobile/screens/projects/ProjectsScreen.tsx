import { creating, type Project } from '@fourmost/core';
import Folder from '@lucide/icons/icons/folder';
import Plus from '@lucide/icons/icons/plus';
import StickyNote from '@lucide/icons/icons/sticky-note';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconBadge } from '../../components/common/IconBadge';
import { LongList } from '../../components/common/LongList';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { ProjectNameDialog } from '../../components/projects/ProjectNameDialog';
import { ProjectRow } from '../../components/projects/ProjectRow';
import { RecordRow } from '../../components/search/RecordRow';
import { useLocale } from '../../hooks/useLanguage';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectNotesIn, selectProjects } from '../../store/selectors/projects';

const UNFILED = { id: 'unfiled', status: 'UNFILED' } as const;

function UnfiledRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector((state) => selectNotesIn(state, null).length);
  return (
    <RecordRow
      leading={<IconBadge icon={StickyNote} color="warning" />}
      title={t('projects.unfiled')}
      caption={t('projects.noteCount', { count })}
      onPress={() => navigation.navigate('UnfiledNotes')}
    />
  );
}

export default function ProjectsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const save = useSave();
  const { newId } = useServices();
  const hasData = useAppSelector((state) => state.sync.hasData);
  const projects = useAppSelector((state) => selectProjects(state, locale));
  const [isNaming, setNaming] = useState(false);
  const rows = useMemo(() => {
    const having = (wanted: Project['status']) =>
      projects.filter(({ status }) => status === wanted);
    return [...having('ACTIVE'), UNFILED, ...having('CLOSED')];
  }, [projects]);

  async function create(name: string) {
    const id = newId();
    if (await save({ intents: [creating('project', id, { name })] }))
      navigation.navigate('Project', { id });
  }

  const inPlaceOfProjects = hasData ? (
    <EmptyState
      icon={Folder}
      title={t('projects.empty.title')}
      message={t('projects.empty.message')}
    />
  ) : (
    <Skeleton />
  );

  return (
    <Screen
      title={t('common.tabs.projects')}
      scrolls={false}
      footer={<Button icon={Plus} label={t('projects.new')} onPress={() => setNaming(true)} />}
    >
      <LongList
        items={rows}
        header={projects.length === 0 ? inPlaceOfProjects : null}
        headingOf={({ status }) => t(`projects.groups.${status}`)}
        renderRow={(row) =>
          row.status === 'UNFILED' ? <UnfiledRow /> : <ProjectRow project={row} />
        }
      />
      {isNaming && (
        <ProjectNameDialog
          title={t('projects.new')}
          onSave={create}
          onClose={() => setNaming(false)}
        />
      )}
    </Screen>
  );
}
