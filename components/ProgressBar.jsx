/**
 * A bar filled to `value / max`, then by `pendingValue` in a lighter segment. It is decorative: the
 * figures beside it say the same. Bars in list rows are not animated, because rows are recycled.
 */
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radii, sizes } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';

const WIDTH_TRANSITION = { transitionProperty: 'width', transitionDuration: 250 };

export default function ProgressBar({
  value,
  pendingValue = 0,
  max,
  color = 'primary',
  isAnimated,
}) {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const hasTransition = isAnimated && !isMotionReduced;
  const Segment = hasTransition ? Animated.View : View;
  const scale = Math.max(max, value + pendingValue, 1);
  const getSegmentStyle = (amount) => [
    hasTransition && WIDTH_TRANSITION,
    { width: `${(amount / scale) * 100}%`, backgroundColor: palette[color] },
  ];
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: palette.track }]}>
      <Segment style={getSegmentStyle(value)} />
      <Segment style={[...getSegmentStyle(pendingValue), styles.pending]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: sizes.bar, overflow: 'hidden', borderRadius: radii.pill },
  pending: { opacity: 0.35 },
});
