import Archive from '@lucide/icons/icons/archive';
import Calendar from '@lucide/icons/icons/calendar';
import Check from '@lucide/icons/icons/check';
import Move from '@lucide/icons/icons/move';
import Pin from '@lucide/icons/icons/pin';

export const ACTION_ICONS = {
  KEEP: Pin,
  RESCHEDULE: Calendar,
  MOVE: Move,
  COMPLETE: Check,
  ARCHIVE: Archive,
};
