/**
 * The tile at the start of a row: a photo, or else an icon or a few letters. A photo whose file is
 * missing falls back to them.
 */
import { StyleSheet, View } from 'react-native';
import { radii } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import Icon from './Icon';
import Photo from './Photo';
import Text from './Text';

export default function Badge({
  photoName,
  icon,
  letters,
  tone = 'neutral',
  size = 48,
  isSquare,
  isOnCard,
}) {
  const palette = usePalette();
  const { fill, text } = palette.tones[tone];
  const placeholder = icon ? (
    <Icon name={icon} size={size / 2} color={text} />
  ) : (
    <Text variant={size > 60 ? 'headline' : 'initials'} color={text}>
      {letters}
    </Text>
  );
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        isSquare && styles.square,
        { width: size, height: size, backgroundColor: isOnCard ? palette.background : fill },
      ]}
    >
      {photoName ? <Photo photoName={photoName} placeholder={placeholder} /> : placeholder}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  square: { borderRadius: radii.tile },
});
