/** A stored photo that fills its parent, or `placeholder` if the file cannot be loaded. */
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '@/context/DeviceContext';

export default function Photo({ photoName, placeholder, label = '', contentFit = 'cover' }) {
  const { photos } = useDevice();
  // The name, not a flag, because list rows are recycled with their state.
  const [failedName, setFailedName] = useState(null);
  if (failedName === photoName) return placeholder;
  return (
    <Image
      testID="photo"
      accessibilityLabel={label}
      source={{ uri: photos.getUri(photoName) }}
      recyclingKey={photoName}
      // The disk cache would keep copies of deleted photos.
      cachePolicy="memory"
      contentFit={contentFit}
      onError={() => setFailedName(photoName)}
      style={StyleSheet.absoluteFill}
    />
  );
}
