import Calendar from 'lucide-react-native/icons/calendar';
import Flame from 'lucide-react-native/icons/flame';
import Forward from 'lucide-react-native/icons/forward';
import Moon from 'lucide-react-native/icons/moon';

export const QUADRANT_ICONS = { DO_NOW: Flame, PLAN: Calendar, DELEGATE: Forward, LATER: Moon };
