/** A photo at full size. iOS can also zoom it. */
import { ScrollView, StyleSheet } from 'react-native';
import Header from '@/components/layout/Header';
import Screen from '@/components/layout/Screen';
import Photo from '@/components/Photo';
import StateMessage from '@/components/StateMessage';

export default function PhotoScreen({ route }) {
  const placeholder = (
    <StateMessage
      icon="image-outline"
      tone="yellow"
      title="This photo is missing"
      message="Go back to replace or remove it."
    />
  );
  return (
    <Screen header={<Header title="Photo" />}>
      <ScrollView maximumZoomScale={4} contentContainerStyle={styles.content}>
        <Photo
          photoName={route.params.photoName}
          label="Full-size photo"
          contentFit="contain"
          placeholder={placeholder}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
