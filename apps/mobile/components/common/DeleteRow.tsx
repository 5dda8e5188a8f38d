import Trash from '@lucide/icons/icons/trash';
import { ListRow } from './ListRow';

export function DeleteRow(props: { title: string; onPress(): void }) {
  return <ListRow icon={Trash} color="danger" trailing={null} {...props} />;
}
