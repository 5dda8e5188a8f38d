import type { Activity, Contact, Locale, Note, Project, Step, Task } from '@fourmost/core';
import {
  matchActivities,
  matchContacts,
  matchNotes,
  matchProjects,
  matchSteps,
  matchTasks,
  type Matcher,
  type Terms,
} from '@fourmost/core/search';
import { useMemo } from 'react';
import { useLocale } from '../../hooks/useLanguage';
import { useMatches } from '../../hooks/useMatches';
import { useAppSelector } from '../../hooks/useStore';
import type { RootState } from '../../store/rootReducer';
import { selectActivities, selectContacts } from '../../store/selectors/crm';
import { selectNotes, selectProjects } from '../../store/selectors/projects';
import { selectOpenTasks, selectorOfAll } from '../../store/selectors/records';
import { find, type Table } from '../../store/table';

/** With the step that matched, if the task's own text did not. */
export type FoundTask = Task & { step?: Step };
export type Found = FoundTask | Project | Contact | Note | Activity;

export interface Finding {
  kind: 'open' | 'projects' | 'contacts' | 'notes' | 'activities' | 'finished';
  records: readonly Found[];
}

const selectSteps = selectorOfAll('step');

function useFound<T>(
  matcher: Matcher<T>,
  select: (state: RootState, locale: Locale) => readonly T[],
  terms: Terms,
) {
  const locale = useLocale();
  const records = useAppSelector((state) => select(state, locale));
  return useMatches(matcher, records, terms);
}

/** `tasks`, and after them the others that are as open as they and have one of `steps`. */
function withStepOwners(
  tasks: readonly Task[],
  steps: readonly Step[],
  table: Table<Task>,
  areOpen: boolean,
) {
  const owners = new Map<string, FoundTask>();
  for (const step of steps) {
    const task = owners.has(step.taskId) ? undefined : find(table, step.taskId);
    if (task && (task.status === 'OPEN') === areOpen) owners.set(task.id, { ...task, step });
  }
  if (owners.size === 0) return tasks;
  for (const { id } of tasks) owners.delete(id);
  return [...tasks, ...owners.values()];
}

/** What matches, by kind. Without terms it finds nothing, but makes the records ready to search. */
export function useFindings(terms: Terms) {
  const table = useAppSelector((state) => state.records.tables.task);
  const open = useFound(matchTasks, selectOpenTasks, terms);
  const finished = useFound(matchTasks, (state) => state.records.finished, terms);
  const steps = useFound(matchSteps, selectSteps, terms);
  const projects = useFound(matchProjects, selectProjects, terms);
  const contacts = useFound(matchContacts, selectContacts, terms);
  const notes = useFound(matchNotes, selectNotes, terms);
  const activities = useFound(matchActivities, selectActivities, terms);

  return useMemo(() => {
    if (terms.length === 0) return [];
    const findings: Finding[] = [
      { kind: 'open', records: withStepOwners(open, steps, table, true) },
      { kind: 'projects', records: projects },
      { kind: 'contacts', records: contacts },
      { kind: 'notes', records: notes },
      { kind: 'activities', records: activities },
      { kind: 'finished', records: withStepOwners(finished, steps, table, false) },
    ];
    return findings.filter(({ records }) => records.length > 0);
  }, [activities, contacts, finished, notes, open, projects, steps, table, terms]);
}
