/** Outgoing links, and the URIs of files that other apps open with Garland. */
import * as Linking from 'expo-linking';

const FILE_URI_PATTERN = /^(content|file):/i;

export const links = {
  openWebAddress: (address) => Linking.openURL(address),
  openSettings: () => Linking.openSettings(),

  /** Calls `listener(uri)` for the launch file and each later one. Returns the unsubscribe function. */
  subscribeToFiles(listener) {
    function handleUrl(url) {
      if (url && FILE_URI_PATTERN.test(url)) listener(url);
    }
    // Once per subscription, not per process: a new Android activity reports its file only here.
    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  },
};
