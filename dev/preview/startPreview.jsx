/** Runs the app in a browser, on the stand-ins. docs/development.md lists the query parameters. */
import './applyFontScale';
import './keepCoveredLayout';
import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';
import App from '@/app/App';
import { createPreviewDevice } from './previewDevice';

// react-native-web reports these for code that is right on a phone.
LogBox.ignoreLogs(['BackHandler is not supported on web', '`useNativeDriver` is not supported']);

performance.mark('stand-ins-start');
createPreviewDevice(new URLSearchParams(window.location.search)).then((device) => {
  performance.measure('stand-ins', 'stand-ins-start');
  registerRootComponent(() => <App device={device} />);
});
