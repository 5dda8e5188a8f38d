import { quadrantOf, type Flags } from '@fourmost/core';
import { radius, space, tint } from '@fourmost/theme';
import Check from '@lucide/icons/icons/check';
import Star from '@lucide/icons/icons/star';
import Zap from '@lucide/icons/icons/zap';
import { useServices } from '../../hooks/useServices';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { ButtonRow } from '../common/Button';
import { Icon } from '../common/Icon';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { View } from '../common/View';
import { QuadrantGauge } from './QuadrantGauge';

const FLAGS = [
  { name: 'important', icon: Star },
  { name: 'urgent', icon: Zap },
] as const;

export function PriorityFields({
  flags,
  onChange,
}: {
  flags: Flags;
  onChange(change: Partial<Flags>): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const quadrant = quadrantOf(flags);

  function toggle(name: keyof Flags) {
    haptics.select();
    onChange({ [name]: !flags[name] });
  }

  return (
    <Section title={t('tasks.priority')}>
      <ButtonRow>
        {FLAGS.map(({ name, icon }) => {
          const color = flags[name] ? 'primary' : 'muted';
          return (
            <Touchable
              key={name}
              role="checkbox"
              aria-checked={flags[name]}
              label={t(`tasks.fields.${name}`)}
              onPress={() => toggle(name)}
              style={[styles.flag, flags[name] && styles.set]}
            >
              <Icon icon={icon} color={color} />
              <Text variant="cardTitle" color={color} style={styles.name}>
                {t(`tasks.fields.${name}`)}
              </Text>
              {flags[name] && <Icon icon={Check} size={18} color={color} />}
            </Touchable>
          );
        })}
      </ButtonRow>
      <View aria-live="polite">
        <QuadrantGauge
          quadrant={quadrant}
          title={t('tasks.goesTo', { quadrant: t(`common.quadrants.${quadrant}`) })}
        />
      </View>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  flag: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  set: {
    paddingHorizontal: space.md - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: tint(colors.primary),
  },
  name: { flexGrow: 1, flexShrink: 1 },
}));
