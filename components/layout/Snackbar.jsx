/** The current snackbar, on the focused screen. */
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Text from '@/components/Text';
import TextButton from '@/components/TextButton';
import { radii, sizes, spacing } from '@/constants/tokens';
import { useRepository } from '@/context/GiftDataContext';
import { usePalette } from '@/context/PaletteContext';
import { useSnackbar } from '@/context/SnackbarContext';
import { useTask } from '@/hooks/useTask';

export default function Snackbar() {
  const palette = usePalette();
  const repository = useRepository();
  const runTask = useTask();
  const snackbar = useSnackbar();
  const isFocused = useIsFocused();
  if (!snackbar || !isFocused) return null;

  const undo = () => runTask("That wasn't undone", () => repository.undo(snackbar.undoToken));
  return (
    <View style={[styles.snackbar, { backgroundColor: palette.snackbar }]}>
      <Text color="onSnackbar" numberOfLines={3} style={styles.message}>
        {snackbar.message}
      </Text>
      {snackbar.undoToken && <TextButton label="Undo" color="snackbarAction" onPress={undo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.row,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
