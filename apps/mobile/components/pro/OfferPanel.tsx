import { space } from '@fourmost/theme';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import Smartphone from '@lucide/icons/icons/smartphone';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { failureText } from '../../locales/errorText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { View } from '../common/View';
import { useBillingAnswer } from './useBillingAnswer';

interface OfferPanelProps {
  label: string;
  busy: boolean;
  onPress(): void;
}

/** The store's price above the button that buys, or why nothing is on sale. */
export function OfferPanel(button: OfferPanelProps) {
  const { t } = useTranslation();
  const { answer: offer, failure, retry } = useBillingAnswer(useServices().billing.getOffer);

  if (offer === 'noStore') return <Banner icon={Smartphone} message={t('pro.offer.noStore')} />;
  if (offer === 'notSetUp') {
    return <Banner icon={CircleAlert} color="warning" message={t('pro.offer.notSetUp')} />;
  }
  if (offer === 'unavailable' || failure) {
    const message = failure ? failureText(t, failure) : t('pro.offer.unavailable');
    return (
      <>
        <Banner icon={CircleAlert} color="warning" message={message} />
        <Button variant="outline" label={t('common.retry')} onPress={retry} />
      </>
    );
  }
  return (
    <>
      {offer ? (
        <View accessible style={styles.price}>
          <Text variant="screenTitle">{offer.price}</Text>
          <Text color="muted">
            {t(`pro.offer.per.${offer.period.unit}`, { count: offer.period.count })}
          </Text>
        </View>
      ) : (
        <View role="progressbar" aria-label={t('common.loading')} style={styles.price}>
          <Text color="muted">{t('pro.offer.loading')}</Text>
        </View>
      )}
      <Button {...button} disabled={!offer} />
    </>
  );
}

const styles = StyleSheet.create({
  price: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: space.sm,
  },
});
