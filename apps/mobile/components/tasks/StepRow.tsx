import { deleting, updating, type Step } from '@fourmost/core';
import { size, space } from '@fourmost/theme';
import Check from '@lucide/icons/icons/check';
import X from '@lucide/icons/icons/x';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { View } from '../common/View';
import { Ring } from './Ring';
import { StepField } from './StepField';

export const StepRow = memo(function StepRow({ step: { id, title, done } }: { step: Step }) {
  const { t } = useTranslation();
  const save = useSave();
  const { haptics } = useServices();
  const [isRenaming, setRenaming] = useState(false);

  function tick() {
    haptics.select();
    void save({ intents: [updating('step', id, { done: !done })] });
  }

  function rename(typed: string) {
    setRenaming(false);
    if (typed !== title) void save({ intents: [updating('step', id, { title: typed })] });
  }

  if (isRenaming)
    return (
      <View style={styles.renaming}>
        <StepField
          autoFocus
          label={t('daily.steps.rename')}
          title={title}
          onSubmit={rename}
          onAbandon={() => setRenaming(false)}
        />
      </View>
    );
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={done}
        label={title}
        onPress={tick}
        style={styles.box}
      >
        <Ring square color="primary" mark={done && Check} />
      </Touchable>
      <Touchable
        label={`${title}, ${t('daily.steps.rename')}`}
        onPress={() => setRenaming(true)}
        style={styles.title}
      >
        <Text color={done ? 'muted' : 'text'} style={done && styles.done}>
          {title}
        </Text>
      </Touchable>
      <IconButton
        icon={X}
        color="muted"
        label={`${t('daily.steps.remove')}, ${title}`}
        onPress={() =>
          save({ intents: [deleting('step', id)] }, { message: t('daily.steps.removed') })
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  renaming: { padding: space.xs },
  box: {
    alignSelf: 'stretch',
    width: size.touch + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: {
    flex: 1,
    minHeight: size.touch + space.xs,
    justifyContent: 'center',
    paddingVertical: space.sm,
  },
  done: { textDecorationLine: 'line-through' },
});
