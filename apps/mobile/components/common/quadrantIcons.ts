import Calendar from '@lucide/icons/icons/calendar';
import Flame from '@lucide/icons/icons/flame';
import Forward from '@lucide/icons/icons/forward';
import Moon from '@lucide/icons/icons/moon';

export const QUADRANT_ICONS = { DO_NOW: Flame, PLAN: Calendar, DELEGATE: Forward, LATER: Moon };
