/** Production entry point. */
// uuid reads the global crypto object that this import installs.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import App from '@/app/App';
import { createDevice } from '@/device';

const device = createDevice();

registerRootComponent(() => <App device={device} />);
