/** The splash screen, and the window color that shows behind screen transitions. */
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

/** Keeps the splash screen visible until `hideSplash` is called. */
export function createSystemUi() {
  preventAutoHideAsync();
  return { hideSplash: hide, setBackgroundColor: setBackgroundColorAsync };
}
