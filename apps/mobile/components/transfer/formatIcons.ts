import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookUser from 'lucide-react-native/icons/book-user';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Table from 'lucide-react-native/icons/table';

export const FORMAT_ICONS = {
  todoist: { icon: ListTodo, color: 'DO_NOW' },
  ticktick: { icon: ListChecks, color: 'PLAN' },
  sheet: { icon: Table, color: 'success' },
  vcard: { icon: BookUser, color: 'warning' },
  backup: { icon: ArchiveRestore, color: 'primary' },
} as const;
