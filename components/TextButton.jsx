/** A button that is only its text. `accessibleLabel` adds the context that the screen gives. */
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/tokens';
import Text from './Text';
import Touchable from './Touchable';

export default function TextButton({
  label,
  accessibleLabel = label,
  color = 'primary',
  ...props
}) {
  return (
    <Touchable label={accessibleLabel} style={styles.button} {...props}>
      <Text variant="label" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: spacing.xs },
});
