import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { SwitchRow } from '../common/SwitchRow';

export function LockScreenTitlesRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SwitchRow
      title={t('widgets.titles.label')}
      subtitle={t('widgets.titles.hint')}
      isOn={useAppSelector((state) => state.preferences.lockScreenTitles)}
      onChange={(lockScreenTitles) => dispatch(preferencesChanged({ lockScreenTitles }))}
    />
  );
}
