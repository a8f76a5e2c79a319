/** The bulk actions of select mode. `onDone` is called after one has been saved. */
import { StyleSheet, View } from 'react-native';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { radii, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';

export default function SelectionBar({ gifts, actions, onDone }) {
  const { tones } = usePalette();
  const buttons = [
    { label: 'Set status', icon: 'checkmark-done', tone: 'mint', run: actions.chooseStatus },
    { label: 'Set store', icon: 'storefront-outline', tone: 'neutral', run: actions.chooseStore },
    {
      label: 'Move to…',
      icon: 'arrow-redo-outline',
      tone: 'neutral',
      run: actions.chooseRecipient,
    },
    { label: 'Delete', icon: 'trash-outline', tone: 'pink', run: actions.removeGifts },
  ];

  async function handlePress(run) {
    if (await run(gifts)) onDone();
  }

  return (
    <View style={styles.bar}>
      {buttons.map(({ label, icon, tone, run }) => (
        <Touchable
          key={label}
          label={label}
          disabled={gifts.length === 0}
          onPress={() => handlePress(run)}
          style={[styles.button, { backgroundColor: tones[tone].fill }]}
        >
          <Icon name={icon} color={tones[tone].text} />
          <Text variant="tab" color={tones[tone].text} isCentered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
  },
});
