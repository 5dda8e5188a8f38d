import { radius, space } from '@fourmost/theme';
import { useState } from 'react';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { View } from '../common/View';

const FOLDED_LINES = 6;
const FOLDED_CHARS = 500;

/** Text that was set aside, ready to be copied. A long one is folded, to keep its buttons near. */
export function KeptText({ text }: { text: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const isFolded =
    !showsAll && (text.length > FOLDED_CHARS || text.split('\n').length > FOLDED_LINES);
  return (
    <View style={styles.well}>
      <Text selectable numberOfLines={isFolded ? FOLDED_LINES : undefined}>
        {text}
      </Text>
      {isFolded && (
        <Button variant="text" label={t('sync.showAll')} onPress={() => setShowsAll(true)} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  well: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.fill },
}));
