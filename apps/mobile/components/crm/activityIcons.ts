import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Users from 'lucide-react-native/icons/users';

export const ACTIVITY_ICONS = { CALL: Phone, MEETING: Users, EMAIL: Mail, NOTE: StickyNote };
