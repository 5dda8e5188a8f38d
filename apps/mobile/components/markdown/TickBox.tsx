import Square from '@lucide/icons/icons/square';
import SquareCheck from '@lucide/icons/icons/square-check';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../common/Icon';
import { View, type ViewProps } from '../common/View';

/** The `[ ]` or `[x]` that starts a list item. */
export function TickBox({ isTicked, style }: { isTicked: boolean } & Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t(isTicked ? 'projects.note.ticked' : 'projects.note.unticked')}
      style={style}
    >
      <Icon
        icon={isTicked ? SquareCheck : Square}
        size={16}
        color={isTicked ? 'success' : 'muted'}
      />
    </View>
  );
}
