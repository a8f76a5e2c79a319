/** The root: providers, launch, the lock and the navigator. `device` holds everything native. */
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DeviceContext } from '@/context/DeviceContext';
import { DialogProvider } from '@/context/DialogContext';
import { LockProvider } from '@/context/LockContext';
import { PaletteProvider } from '@/context/PaletteContext';
import { PendingImportProvider } from '@/context/PendingImportContext';
import { SnackbarProvider } from '@/context/SnackbarContext';
import DialogHost from './dialogs/DialogHost';
import ErrorBoundary from './ErrorBoundary';
import LaunchGate from './LaunchGate';
import LockGate from './lock/LockGate';
import RootNavigator from './navigation/RootNavigator';

export default function App({ device }) {
  return (
    <DeviceContext value={device}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PaletteProvider>
            <StatusBar style="auto" />
            <ErrorBoundary>
              <LaunchGate>
                <LockProvider>
                  <PendingImportProvider>
                    <LockGate>
                      <DialogProvider>
                        <SnackbarProvider>
                          <DialogHost>
                            <RootNavigator />
                          </DialogHost>
                        </SnackbarProvider>
                      </DialogProvider>
                    </LockGate>
                  </PendingImportProvider>
                </LockProvider>
              </LaunchGate>
            </ErrorBoundary>
          </PaletteProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
}
