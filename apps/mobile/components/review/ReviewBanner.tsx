import { BATCH_SIZE, countOlder } from '@fourmost/core/review';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootState } from '../../store/rootReducer';
import { Banner } from '../common/Banner';

const selectOffered = ({ records }: RootState) =>
  Math.min(BATCH_SIZE, countOlder(records.open, Date.now()));

export function ReviewBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectOffered);
  if (count === 0) return null;
  return (
    <Banner
      icon={RotateCcw}
      message={t('review.banner', { count })}
      onPress={() => navigation.navigate('Review')}
    />
  );
}
