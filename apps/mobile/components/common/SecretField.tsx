import Eye from '@lucide/icons/icons/eye';
import EyeOff from '@lucide/icons/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** For a password or a key, with an eye that shows it. */
export function SecretField(props: TextFieldProps) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isShown ? EyeOff : Eye}
          color="muted"
          label={t(isShown ? 'common.hide' : 'common.show')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
