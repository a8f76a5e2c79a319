/** The frame of the lock and PIN screens: lights, the gift box and a title. */
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import GiftBox from '@/components/illustrations/GiftBox';
import StringLights from '@/components/illustrations/StringLights';
import ScrollBody from '@/components/layout/ScrollBody';
import Text from '@/components/Text';
import { accents, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import { useCompactLayout } from '@/components/useCompactLayout';

const { red, pine, blue, white, mint } = accents;
const LIGHT_COLORS = [red, pine, blue, white, red, mint, blue];

export default function LockLayout({ title, children }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { isShort } = useCompactLayout();
  return (
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      style={[styles.screen, { backgroundColor: palette.lock, paddingTop: insets.top }]}
    >
      <StringLights colors={LIGHT_COLORS} />
      <ScrollBody
        contentContainerStyle={[
          styles.body,
          { gap: isShort ? spacing.sm : spacing.lg, paddingBottom: insets.bottom + spacing.sm },
        ]}
      >
        <View style={styles.heading}>
          {!isShort && <GiftBox size={68} />}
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
  body: { justifyContent: 'center' },
  heading: { alignItems: 'center', gap: spacing.sm },
});
