/** A failure that leaves no navigator to show it in. */
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import ErrorState from '@/components/ErrorState';
import ScrollBody from '@/components/layout/ScrollBody';
import Text from '@/components/Text';
import { useDevice } from '@/context/DeviceContext';
import { usePalette } from '@/context/PaletteContext';

export default function FailureScreen(errorProps) {
  const { systemUi } = useDevice();
  const palette = usePalette();

  useEffect(() => {
    systemUi.hideSplash();
  }, [systemUi]);

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: palette.background }]}>
      <ScrollBody>
        <ErrorState {...errorProps}>
          <Text variant="caption" color="secondary" isCentered>
            Nothing you saved has been changed.
          </Text>
        </ErrorState>
      </ScrollBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
