/** The system share sheet. Both methods resolve whether the user sends or cancels. */
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  // Android would otherwise send an unknown extension as */*, which some messengers discard.
  shareFile: (uri, mimeType = 'application/octet-stream') => shareAsync(uri, { mimeType }),
  shareText: (message) => Share.share({ message }),
};
