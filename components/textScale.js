/** Sizes that follow the system text size. */
import { PixelRatio } from 'react-native';
import { typography } from '@/constants/tokens';

const STANDARD_BODY_SIZE = 16;

/** Returns the rendered size of body text relative to its standard size. */
export function getTextScale() {
  const { fontSize, maxScale } = typography.body;
  return (fontSize / STANDARD_BODY_SIZE) * Math.min(PixelRatio.getFontScale(), maxScale);
}

/** Scales a width that must hold text, so that its row wraps earlier at large text sizes. */
export function scaleWithText(width) {
  return width * getTextScale();
}
