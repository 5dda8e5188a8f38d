import Mail from '@lucide/icons/icons/mail';
import Phone from '@lucide/icons/icons/phone';
import StickyNote from '@lucide/icons/icons/sticky-note';
import Users from '@lucide/icons/icons/users';

export const ACTIVITY_ICONS = { CALL: Phone, MEETING: Users, EMAIL: Mail, NOTE: StickyNote };
