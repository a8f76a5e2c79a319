/** Development entry point: the production app on a phone, and the preview in a browser. */
import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./preview/startPreview');
else require('../index');
