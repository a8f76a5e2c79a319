/**
 * Imitates the system text size for `?fontScale=2`, which react-native-web does not implement.
 * It must be imported before any component creates its styles.
 */
import { typography } from '@/constants/tokens';

const fontScale = Number(new URLSearchParams(window.location.search).get('fontScale') ?? 1);

for (const variant of Object.values(typography)) {
  const scale = Math.min(fontScale, variant.maxScale);
  variant.fontSize *= scale;
  variant.lineHeight *= scale;
}
