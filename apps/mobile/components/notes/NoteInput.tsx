import { space, typography } from '@fourmost/theme';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';

/** A whole page to write on. */
export function NoteInput(props: Pick<TextInputProps, 'value' | 'onChangeText'>) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      {...props}
      multiline
      autoFocus
      aria-label={t('projects.note.title')}
      placeholder={t('projects.note.prompt')}
      placeholderTextColor={colors.muted}
      selectionColor={colors.primary}
      keyboardAppearance={scheme}
      style={useStyles().input}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    ...typography.input,
    flex: 1,
    padding: space.lg,
    color: colors.text,
    textAlignVertical: 'top',
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
