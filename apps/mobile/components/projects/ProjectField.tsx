import Folder from 'lucide-react-native/icons/folder';
import { RecordField, type LinkProps } from '../search/RecordField';

export function ProjectField(props: LinkProps) {
  return <RecordField entity="project" icon={Folder} {...props} />;
}
