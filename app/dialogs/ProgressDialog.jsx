/** Work that cannot be interrupted. */
import { View } from 'react-native';
import ProgressBar from '@/components/ProgressBar';
import Text from '@/components/Text';
import Sheet from './Sheet';

export default function ProgressDialog({ title, percent }) {
  return (
    <Sheet title={title}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <ProgressBar value={percent} max={100} />
      </View>
      <Text variant="caption" color="secondary" isNumeric>
        {percent}% · Keep Garland open until this finishes.
      </Text>
    </Sheet>
  );
}
