import Archive from 'lucide-react-native/icons/archive';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Move from 'lucide-react-native/icons/move';
import Pin from 'lucide-react-native/icons/pin';

export const ACTION_ICONS = {
  KEEP: Pin,
  RESCHEDULE: Calendar,
  MOVE: Move,
  COMPLETE: Check,
  ARCHIVE: Archive,
};
