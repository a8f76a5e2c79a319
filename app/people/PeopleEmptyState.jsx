/** The first screen of a fresh install. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/Button';
import GiftBox from '@/components/illustrations/GiftBox';
import StringLights from '@/components/illustrations/StringLights';
import ScrollBody from '@/components/layout/ScrollBody';
import StateMessage from '@/components/StateMessage';
import TextButton from '@/components/TextButton';
import { accents, radii, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import { useCompactLayout } from '@/components/useCompactLayout';
import { useFilePickers } from '@/hooks/useFilePickers';

const LIGHT_COLORS = [accents.yellow, accents.blue, accents.lavender, accents.cyan, accents.mint];

export default function PeopleEmptyState() {
  const navigation = useNavigation();
  const { pickListFile, pickBackup } = useFilePickers();
  const { isShort } = useCompactLayout();
  const illustration = (
    <View
      style={[
        styles.illustration,
        isShort && styles.shortIllustration,
        { backgroundColor: usePalette().tones.yellow.fill },
      ]}
    >
      <StringLights colors={LIGHT_COLORS} />
      <GiftBox size={isShort ? 64 : 112} />
    </View>
  );
  return (
    <ScrollBody contentContainerStyle={styles.body}>
      <StateMessage
        illustration={illustration}
        title="Add the first person you're shopping for"
        message="No account, no ads. Garland never sends your lists anywhere."
      >
        <Button
          label="Add person"
          icon="person-add"
          onPress={() => navigation.navigate('RecipientEdit', {})}
        />
        <Button
          label="Import from contacts"
          icon="book-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Contacts')}
        />
        <View style={styles.links}>
          <TextButton label="Import a list" onPress={pickListFile} />
          <TextButton label="Restore a backup" onPress={pickBackup} />
        </View>
      </StateMessage>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: 0 },
  illustration: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    paddingBottom: 36,
    borderRadius: radii.card,
  },
  shortIllustration: { gap: 0, paddingBottom: spacing.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
});
