import { fonts, radius, size, space, typography } from '@fourmost/theme';
import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import type { DateTimeInputProps } from './DateTimeInput';
import { Text } from './Text';
import { FieldError } from './TextField';
import { View } from './View';

export function DateTimeInput({ mode, label, value, onChange, error }: DateTimeInputProps) {
  const colors = useColors();
  const themed = {
    color: colors.text,
    backgroundColor: colors.card,
    border: `1px solid ${error ? colors.danger : colors.border}`,
    outlineColor: colors.primary,
  };
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="row">
        {label}
      </Text>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={!!error}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...input, ...themed }}
      />
      <FieldError>{error}</FieldError>
    </View>
  );
}

const input: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: size.touch + space.xs,
  paddingInline: space.md,
  borderRadius: radius.control,
  fontFamily: fonts.regular,
  fontSize: typography.input.fontSize,
};

const styles = StyleSheet.create({ field: { gap: space.xs + 2 } });
