import ArchiveRestore from '@lucide/icons/icons/archive-arrow-up';
import BookUser from '@lucide/icons/icons/book-user';
import ListChecks from '@lucide/icons/icons/list-checks';
import ListTodo from '@lucide/icons/icons/list-todo';
import Table from '@lucide/icons/icons/table';

export const FORMAT_ICONS = {
  todoist: { icon: ListTodo, color: 'DO_NOW' },
  ticktick: { icon: ListChecks, color: 'PLAN' },
  sheet: { icon: Table, color: 'success' },
  vcard: { icon: BookUser, color: 'warning' },
  backup: { icon: ArchiveRestore, color: 'primary' },
} as const;
