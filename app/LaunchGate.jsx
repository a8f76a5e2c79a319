/** Keeps the splash screen until the fonts and the data are ready, and then provides the data. */
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useCallback, useEffect } from 'react';
import { useDevice } from '@/context/DeviceContext';
import { GiftDataProvider } from '@/context/GiftDataContext';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { launchApp } from '@/workflows/launch';
import FailureScreen from './FailureScreen';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Poppins_700Bold, ...Ionicons.font };

export default function LaunchGate({ children }) {
  const device = useDevice();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const {
    value: repository,
    error,
    reload,
  } = useAsyncResult(useCallback(() => launchApp(device), [device]));
  const isReady = Boolean((areFontsLoaded || fontError) && (repository || error));

  useEffect(() => {
    if (isReady) device.systemUi.hideSplash();
  }, [device, isReady]);

  if (!isReady) return null;
  if (error) return <FailureScreen title="Your lists didn't open" error={error} onRetry={reload} />;
  return <GiftDataProvider repository={repository}>{children}</GiftDataProvider>;
}
