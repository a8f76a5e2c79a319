/** The frame of the lock and PIN screens: lights, the gift box and a title. */
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import GiftBox from '@/components/illustrations/GiftBox';
import StringLights from '@/components/illustrations/StringLights';
import ScrollBody from '@/components/layout/ScrollBody';
import Text from '@/components/Text';
import { accents, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';

const { red, pine, blue, white, mint } = accents;
const LIGHT_COLORS = [red, pine, blue, white, red, mint, blue];

/** Below this window height, the lock screens drop the gift box and use smaller keys. */
export const COMPACT_HEIGHT = 760;

export default function LockLayout({ title, children }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: palette.lock, paddingTop: insets.top }]}
    >
      <StringLights colors={LIGHT_COLORS} />
      <ScrollBody
        contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <View style={styles.heading}>
          {!isCompact && <GiftBox size={68} />}
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
        </View>
        {children}
      </ScrollBody>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { justifyContent: 'center', gap: spacing.sm },
  heading: { alignItems: 'center', gap: spacing.sm },
});
