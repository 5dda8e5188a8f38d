import type { Source } from '@fourmost/core/import';
import { useLayout } from '../../hooks/useLayout';
import { IconBadge } from '../common/IconBadge';
import { FORMAT_ICONS } from './formatIcons';

/** Gives way where the words beside it need the room. */
export function FormatBadge({ format }: { format: Source['format'] }) {
  return useLayout().isCramped ? null : <IconBadge {...FORMAT_ICONS[format]} />;
}
