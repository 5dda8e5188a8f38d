import type { InboxItem } from '@fourmost/core/inbox';
import { pageOf } from '@fourmost/core/source';
import { space } from '@fourmost/theme';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useTranslation } from '../../hooks/useTranslation';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { View } from '../common/View';
import { nameOf } from './itemNames';
import { ItemTask } from './ItemTask';

/** Under this width, in normal-sized text, a subject has no room beside its button. */
const STACKED_BELOW = 360;

interface ItemRowProps {
  item: InboxItem;
  facts: string[];
  leading: ReactNode;
  /** What `leading` shows, in words. */
  leadingLabel?: string;
  isStrong?: boolean;
}

/** A mail or an event. The row opens it at its provider. */
export function ItemRow({ item, facts, leading, leadingLabel, isStrong }: ItemRowProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < STACKED_BELOW;
  const name = nameOf(t, item);
  const opens = t(`inbox.open.${item.provider}.${item.kind}`);

  return (
    <View style={!isStacked && styles.row}>
      <Touchable
        role="link"
        label={[name, leadingLabel, ...facts, opens].filter(Boolean).join(', ')}
        onPress={() => openLink(pageOf(item))}
        style={[styles.row, styles.item, !isStacked && styles.fills]}
      >
        {leading}
        <View style={styles.fills}>
          <Text variant={isStrong ? 'bodyStrong' : 'bodyMedium'} numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {facts.join(' · ')}
          </Text>
        </View>
      </Touchable>
      <View style={[styles.task, isStacked && styles.below]}>
        <ItemTask item={item} name={name} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fills: { flex: 1 },
  item: { gap: space.md, padding: space.md, paddingRight: space.sm },
  task: { paddingRight: space.md },
  below: { alignItems: 'flex-end', marginTop: -space.md, pointerEvents: 'box-none' },
});
