/** A search box with a clear button. */
import { StyleSheet } from 'react-native';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import { spacing } from '@/constants/tokens';
import TextField from './TextField';

export default function SearchField({ label, value, onChangeText, ...props }) {
  return (
    <TextField
      accessibleLabel={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      prefix={<Icon name="search" size={18} color="secondary" />}
      suffix={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="secondary"
            fill={null}
            onPress={() => onChangeText('')}
          />
        )
      }
      style={styles.field}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
