import { space } from '@fourmost/theme';
import Crown from '@lucide/icons/icons/crown';
import Lock from '@lucide/icons/icons/lock';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { usePro } from '../../hooks/usePro';
import { useTranslation } from '../../hooks/useTranslation';
import type { ProFeature } from '../../navigation/routes/pro.routes';
import { Button } from '../common/Button';
import { IconBadge } from '../common/IconBadge';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { View } from '../common/View';
import { Benefits } from './Benefits';
import { OfferPanel } from './OfferPanel';
import { useCheckout } from './useCheckout';

interface UpgradeProps {
  title: string;
  feature?: ProFeature;
  onUnlocked?(): void;
}

/** A whole screen, holding all that both stores want shown before a subscription is bought. */
export default function Upgrade({ title, feature, onUnlocked }: UpgradeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCramped } = useLayout();
  const { status } = usePro();
  const { busyWith, purchase, restore } = useCheckout(onUnlocked);
  const isActive = status === 'active';

  const action = isActive ? (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  ) : (
    <OfferPanel label={t(`pro.${status}.buy`)} busy={busyWith === 'purchase'} onPress={purchase} />
  );

  return (
    <Screen title={title} width="form" footer={!isCramped && action}>
      <View style={styles.hero}>
        <IconBadge icon={isActive ? Crown : Lock} size={64} />
        <Text heading={2} variant="dialogTitle" centered style={styles.headline}>
          {t(`pro.${status}.title`)}
        </Text>
        <Text color="muted" centered>
          {t(`pro.${status}.message`)}
        </Text>
      </View>
      <Benefits first={feature} />
      {/* In large text a fixed price and button would leave no room to read. */}
      {isCramped && action}
      <View>
        {!isActive && (
          <Text variant="caption" color="muted" centered>
            {t('pro.offer.renewal')}
          </Text>
        )}
        <View style={styles.links}>
          {!isActive && (
            <Button
              variant="text"
              label={t('pro.restore')}
              busy={busyWith === 'restore'}
              onPress={restore}
              style={styles.link}
            />
          )}
          <Button
            variant="text"
            label={t('pro.terms')}
            onPress={() => navigation.navigate('Terms')}
          />
          <Button
            variant="text"
            label={t('pro.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.xs, paddingTop: space.sm },
  headline: { maxWidth: '100%', marginTop: space.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { maxWidth: '100%' },
});
