/** The visual state of a switch. The row around it is the control. */
import { StyleSheet, View } from 'react-native';
import { radii } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';

export default function Toggle({ isOn }) {
  const palette = usePalette();
  const trackColors = isOn
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { borderColor: palette.secondary };
  return (
    <View style={[styles.track, trackColors]}>
      <View
        style={[
          styles.thumb,
          isOn ? styles.thumbOn : styles.thumbOff,
          { backgroundColor: isOn ? palette.onPrimary : palette.secondary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    justifyContent: 'center',
    width: 50,
    height: 30,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  thumb: { aspectRatio: 1, borderRadius: radii.pill },
  thumbOn: { width: 24, marginLeft: 21 },
  thumbOff: { width: 16, marginLeft: 5 },
});
