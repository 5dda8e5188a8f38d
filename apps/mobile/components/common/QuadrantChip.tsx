import type { Quadrant } from '@fourmost/core';
import { useTranslation } from '../../hooks/useTranslation';
import { Chip } from './Chip';
import { QUADRANT_ICONS } from './quadrantIcons';

export function QuadrantChip({ quadrant }: { quadrant: Quadrant }) {
  const { t } = useTranslation();
  return (
    <Chip
      icon={QUADRANT_ICONS[quadrant]}
      color={quadrant}
      label={t(`common.quadrants.${quadrant}`)}
    />
  );
}
