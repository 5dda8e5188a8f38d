import { fonts, radius, size, space, tint, typography } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { View } from './View';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shows the label inside the empty field, where the screen makes its meaning plain. */
  labelInside?: boolean;
  error?: string;
  hint?: string;
  icon?: LucideIconData;
  trailing?: ReactNode;
  /** The same text with parts marked. It lies behind the input, which grows with it. */
  marked?: ReactNode;
  ref?: Ref<TextInput>;
}

export function FieldError({ children }: { children: string | undefined }) {
  return children ? (
    <Text role="alert" variant="label" color="danger">
      {children}
    </Text>
  ) : null;
}

export function TextField({
  label,
  labelInside,
  error,
  hint,
  icon,
  trailing,
  marked,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const textStyle = [styles.input, input.multiline && styles.multiline, style];

  return (
    <View style={styles.field}>
      {!labelInside && (
        <Text aria-hidden variant="row">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} />
          </View>
        )}
        <View style={styles.layers}>
          {marked !== undefined && (
            <Text aria-hidden style={[textStyle, styles.marked]}>
              {marked}
            </Text>
          )}
          <TextInput
            aria-label={label}
            aria-invalid={!!error}
            placeholder={labelInside ? label : undefined}
            placeholderTextColor={colors.muted}
            // Android paints the selection opaque.
            selectionColor={Platform.OS === 'android' ? tint(colors.primary, 0.35) : colors.primary}
            cursorColor={colors.primary}
            selectionHandleColor={colors.primary}
            keyboardAppearance={scheme}
            // A browser's text area is two lines high unless told otherwise.
            {...(marked !== undefined && Platform.OS === 'web' && { rows: 1 })}
            {...input}
            style={[textStyle, marked !== undefined && styles.overMarks]}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
          />
        </View>
        {trailing}
      </View>
      <FieldError>{error}</FieldError>
      {!error && !!hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs + 2 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  icon: { paddingLeft: space.md },
  layers: { flex: 1, flexDirection: 'row' },
  marked: { color: 'transparent' },
  overMarks: { position: 'relative', marginLeft: '-100%' },
  input: {
    width: '100%',
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontFamily: fonts.regular,
    fontSize: typography.input.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    // Or on a phone it would grow until the caret is under the keyboard.
    maxHeight: 220,
    paddingVertical: space.md,
    lineHeight: typography.input.lineHeight,
    textAlignVertical: 'top',
  },
}));
