import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { ListRow, type RowProps } from './ListRow';
import { View } from './View';

export function SwitchRow({
  isOn,
  onChange,
  ...row
}: RowProps & { isOn: boolean; onChange(isOn: boolean): void }) {
  return (
    <View style={styles.row}>
      <ListRow
        {...row}
        trailing={
          <>
            {/* For a thumb the whole row is the switch. Keyboards and screen readers get the real one. */}
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onChange(!isOn)}
              style={StyleSheet.absoluteFill}
            />
            <Switch aria-label={row.title} value={isOn} onValueChange={onChange} />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { position: 'relative' } });
