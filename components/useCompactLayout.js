import { useWindowDimensions } from 'react-native';
import { scaleWithText } from './textScale';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 760;

/** Returns whether the window is narrow for the system text size, and whether it is short. */
export function useCompactLayout() {
  const { width, height } = useWindowDimensions();
  return {
    isNarrow: width < scaleWithText(MIN_REGULAR_WIDTH),
    isShort: height < MIN_REGULAR_HEIGHT,
  };
}
