import type { NoteDraft } from '@fourmost/core/drafts';
import { space, tint, typography } from '@fourmost/theme';
import { Platform, TextInput } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useInputText } from './useInputText';

/** A whole page to write on. It alone is drawn again for a key. */
export function NoteInput({ draft }: { draft: NoteDraft }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const text = useInputText(draft);
  return (
    <TextInput
      {...text}
      onChangeText={(typed) => draft.type(typed)}
      multiline
      autoFocus
      aria-label={t('projects.note.title')}
      placeholder={t('projects.note.prompt')}
      placeholderTextColor={colors.muted}
      // Android paints a selection opaque.
      selectionColor={Platform.OS === 'android' ? tint(colors.primary, 0.35) : colors.primary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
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
