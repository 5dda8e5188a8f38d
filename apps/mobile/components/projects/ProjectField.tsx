import Folder from '@lucide/icons/icons/folder';
import { RecordField, type LinkProps } from '../search/RecordField';

export function ProjectField(props: LinkProps) {
  return <RecordField entity="project" icon={Folder} {...props} />;
}
