/** A Row that is a checkbox as a whole. */
import { Checkbox } from 'expo-checkbox';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { sizes } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import { joinLabel } from '@/domain/format';
import Row from './Row';

const BOX_SIZE = 26;
const BORDER_WIDTH = 2;
const CHECK_ANIMATION = ZoomIn.springify().duration(250);

export default function CheckRow({
  isChecked,
  onToggle,
  leading,
  title,
  subtitle,
  label,
  ...rowProps
}) {
  const palette = usePalette();
  // Only a tap animates the check. The title tells a tapped row from a recycled one.
  const [tappedTitle, setTappedTitle] = useState(null);

  function handlePress() {
    setTappedTitle(title);
    onToggle();
  }

  return (
    <Row
      role="checkbox"
      aria-checked={isChecked}
      label={label ?? joinLabel(title, subtitle)}
      title={title}
      subtitle={subtitle}
      onPress={handlePress}
      leadingWidth={(leading ? 2 : 1) * sizes.touchTarget}
      leading={
        <>
          <View
            aria-hidden
            style={[
              styles.box,
              isChecked
                ? { borderColor: palette.check, backgroundColor: palette.check }
                : { borderColor: palette.secondary },
            ]}
          >
            {isChecked && (
              <Animated.View entering={tappedTitle === title ? CHECK_ANIMATION : undefined}>
                <Checkbox value color={palette.check} style={styles.checkbox} />
              </Animated.View>
            )}
          </View>
          {leading}
        </>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderWidth: BORDER_WIDTH,
    borderRadius: 8,
  },
  checkbox: { width: BOX_SIZE - 2 * BORDER_WIDTH, height: BOX_SIZE - 2 * BORDER_WIDTH },
});
