/** The header of a tab: a large title, search and the settings gear. */
import { useNavigation } from '@react-navigation/native';
import IconButton from '@/components/IconButton';
import Header from './Header';

export default function TabHeader({ title, hasSearch }) {
  const navigation = useNavigation();
  return (
    <Header title={title} titleVariant="title" leading={null}>
      {hasSearch && (
        <IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />
      )}
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </Header>
  );
}
