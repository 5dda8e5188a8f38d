import type { Day, Quadrant } from '@fourmost/core';
import { onDemand } from '../../components/common/onDemand';
import type { Routes } from '../route';

/** What a new task's form starts with. */
export interface TaskPrefill {
  quadrant?: Quadrant;
  title?: string;
  notes?: string;
  dueDate?: Day;
  projectId?: string;
  contactId?: string;
  sourceRef?: string;
}

export interface TaskParams {
  NewTask: TaskPrefill | undefined;
  TaskDetail: { id: string };
  EditTask: { id: string };
  Quadrant: { quadrant: Quadrant; projectId?: string };
  Logbook: undefined;
}

export const taskRoutes: Routes<TaskParams> = {
  NewTask: {
    path: 'tasks/new',
    screen: onDemand(() => import('../../screens/tasks/NewTaskScreen')),
    isPanel: true,
  },
  TaskDetail: {
    path: 'tasks/:id',
    screen: onDemand(() => import('../../screens/tasks/TaskDetailScreen')),
    isPanel: true,
  },
  EditTask: {
    path: 'tasks/:id/edit',
    screen: onDemand(() => import('../../screens/tasks/EditTaskScreen')),
    isPanel: true,
  },
  Quadrant: {
    path: 'quadrants/:quadrant(DO_NOW|PLAN|DELEGATE|LATER)',
    screen: onDemand(() => import('../../screens/matrix/QuadrantScreen')),
  },
  Logbook: {
    path: 'logbook',
    screen: onDemand(() => import('../../screens/matrix/LogbookScreen')),
  },
};
