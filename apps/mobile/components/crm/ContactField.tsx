import User from '@lucide/icons/icons/user';
import { usePro } from '../../hooks/usePro';
import { RecordField, type LinkProps } from '../search/RecordField';

/** After a lapse the contacts are still there to choose from. */
export function ContactField(props: LinkProps) {
  const { status, requirePro } = usePro();
  const mayOpen = () => status === 'lapsed' || requirePro('crm');
  return <RecordField entity="contact" icon={User} mayOpen={mayOpen} {...props} />;
}
