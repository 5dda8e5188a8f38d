import Search from '@lucide/icons/icons/search';
import X from '@lucide/icons/icons/x';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(
  props: TextFieldProps & { value: string; onChangeText(text: string): void },
) {
  const { t } = useTranslation();
  const { onChangeText } = props;
  const clear = (
    <IconButton icon={X} color="muted" label={t('common.clear')} onPress={() => onChangeText('')} />
  );
  return (
    <TextField
      labelInside
      icon={Search}
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={props.value !== '' && clear}
      {...props}
    />
  );
}
