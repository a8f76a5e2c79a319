/** The floating "+" button of the People tab, and its menu. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { radii, sizes } from '@/constants/tokens';
import { useDialogs } from '@/context/DialogContext';
import { usePalette } from '@/context/PaletteContext';
import { useFilePickers } from '@/hooks/useFilePickers';
import { useGroupPrompts } from '@/hooks/useGroupPrompts';

export default function AddMenuButton() {
  const navigation = useNavigation();
  const palette = usePalette();
  const { showMenu } = useDialogs();
  const { promptNewGroup } = useGroupPrompts();
  const { pickListFile } = useFilePickers();

  const openMenu = () =>
    showMenu({
      title: 'Add to your list',
      options: [
        {
          label: 'Add person',
          icon: 'person-add',
          tone: 'mint',
          onSelect: () => navigation.navigate('RecipientEdit', {}),
        },
        {
          label: 'Import from contacts',
          icon: 'book',
          tone: 'blue',
          onSelect: () => navigation.navigate('Contacts'),
        },
        { label: 'New group', icon: 'people', tone: 'yellow', onSelect: promptNewGroup },
        { label: 'Import a list', icon: 'document-text', tone: 'lavender', onSelect: pickListFile },
      ],
    });

  return (
    <Touchable
      label="Add"
      onPress={openMenu}
      style={[styles.button, { backgroundColor: palette.primary }]}
    >
      <Icon name="add" size={30} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radii.pill,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.25)',
  },
});
