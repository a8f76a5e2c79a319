/**
 * A menu of `{ label, icon | monogram, tone?, isDestructive? }` options, in an action sheet.
 *
 * The sheet is the library's in-tree one, which stays below the lock screen. VoiceOver reads that
 * sheet as a single element, so it gets the native sheet, which is dismissed when the app locks.
 */
import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  AccessibilityInfo,
  ActionSheetIOS,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Badge from '@/components/Badge';
import Text from '@/components/Text';
import { getTextScale } from '@/components/textScale';
import { radii, sizes, spacing, typography } from '@/constants/tokens';
import { useLock } from '@/context/LockContext';
import { usePalette } from '@/context/PaletteContext';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useBackHandler } from '@/hooks/useBackHandler';

// The library's rows have a fixed height, which holds two lines up to this text size.
const MAX_TEXT_SCALE = 1.4;

async function checkVoiceOver() {
  return Platform.OS === 'ios' && AccessibilityInfo.isScreenReaderEnabled();
}

function toTextStyle({ fontFamily, fontSize }, color) {
  const cappedFontSize = fontSize * Math.min(MAX_TEXT_SCALE / getTextScale(), 1);
  return { fontFamily, fontSize: cappedFontSize, color, flexShrink: 1 };
}

/** The library cannot style one row, so the Cancel row's icon draws its button. */
function CancelButton({ width }) {
  const palette = usePalette();
  return (
    <View style={[styles.cancel, { width, backgroundColor: palette.control }]}>
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        Cancel
      </Text>
    </View>
  );
}

function useSheetAppearance(options) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const icons = options.map(({ label, icon, monogram, tone, isDestructive }) => (
    <Badge
      key={label}
      icon={icon}
      letters={monogram}
      tone={isDestructive ? 'pink' : tone}
      size={40}
    />
  ));
  return {
    icons: [...icons, <CancelButton key="cancel" width={width - 2 * spacing.xl} />],
    cancelButtonTintColor: 'transparent',
    destructiveColor: palette.danger,
    textStyle: toTextStyle(typography.bodyStrong, palette.text),
    titleTextStyle: toTextStyle(typography.section, palette.text),
    containerStyle: {
      ...styles.sheet,
      maxHeight: height * 0.8,
      paddingBottom: insets.bottom + spacing.md,
      backgroundColor: palette.sheet,
      boxShadow: `0 0 0 1px ${palette.border}`,
    },
  };
}

function ActionSheet({ title, options, isNative, onClose }) {
  const providerRef = useRef(null);
  const appearance = useSheetAppearance(options);
  const { isCovered } = useLock();

  const showSheet = useEffectEvent(() => {
    const config = {
      title,
      options: [...options.map((option) => option.label), 'Cancel'],
      cancelButtonIndex: options.length,
      destructiveButtonIndex: options.flatMap((option, index) =>
        option.isDestructive ? [index] : [],
      ),
      ...(isNative ? {} : appearance),
    };
    providerRef.current.showActionSheetWithOptions(config, (index) => onClose(options[index]));
  });
  useEffect(() => showSheet(), []);

  useEffect(() => {
    if (!isNative || !isCovered) return;
    ActionSheetIOS.dismissActionSheet();
    onClose();
  }, [isNative, isCovered, onClose]);

  return (
    <ActionSheetProvider ref={providerRef} useCustomActionSheet={!isNative}>
      <View />
    </ActionSheetProvider>
  );
}

export default function ActionMenu(props) {
  // The library's own Back handler takes precedence, but is inactive while the sheet animates.
  useBackHandler();
  const { value: isVoiceOverOn, error } = useAsyncResult(checkVoiceOver);
  if (isVoiceOverOn === undefined && !error) return null;
  return <ActionSheet {...props} isNative={Boolean(isVoiceOverOn)} />;
}

const styles = StyleSheet.create({
  sheet: {
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  cancel: {
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 0,
    height: sizes.button - spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
  },
});
