import { onDemand } from '../../components/common/onDemand';
import type { Routes } from '../route';

export interface ProjectParams {
  Project: { id: string; view?: 'matrix' | 'notes' };
  UnfiledNotes: undefined;
  /** With `newIn`, a project's id or `unfiled`, the note is created when it is first typed in. */
  Note: { id: string; newIn?: string };
  Search: { q?: string } | undefined;
}

export const projectRoutes: Routes<ProjectParams> = {
  Project: {
    path: 'projects/:id',
    screen: onDemand(() => import('../../screens/projects/ProjectScreen')),
  },
  UnfiledNotes: {
    path: 'notes',
    screen: onDemand(() => import('../../screens/projects/UnfiledNotesScreen')),
  },
  Note: {
    path: 'notes/:id',
    screen: onDemand(() => import('../../screens/projects/NoteScreen')),
    isPanel: true,
  },
  Search: {
    path: 'search',
    screen: onDemand(() => import('../../screens/search/SearchScreen')),
  },
};
