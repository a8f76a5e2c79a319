/** A round button with an icon. `fill` is a palette key, or null for no background. */
import { StyleSheet } from 'react-native';
import { radii } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, color, fill = 'surface', ...props }) {
  const palette = usePalette();
  return (
    <Touchable style={[styles.button, fill && { backgroundColor: palette[fill] }]} {...props}>
      <Icon name={icon} size={fill ? 22 : 20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
