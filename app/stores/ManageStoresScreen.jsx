/** The custom stores, which can be renamed and deleted, and the presets, which can be hidden. */
import { StyleSheet, View } from 'react-native';
import Badge from '@/components/Badge';
import Button from '@/components/Button';
import Hint from '@/components/Hint';
import IconButton from '@/components/IconButton';
import Header from '@/components/layout/Header';
import List from '@/components/layout/List';
import Screen from '@/components/layout/Screen';
import Row from '@/components/Row';
import SectionHeader from '@/components/SectionHeader';
import Toggle from '@/components/Toggle';
import { useDialogs } from '@/context/DialogContext';
import { useGiftData } from '@/context/GiftDataContext';
import { deleteStore, setStoreHidden } from '@/database/stores';
import { groupBy } from '@/domain/collections';
import { formatCount } from '@/domain/format';
import { getMonogram } from '@/domain/text';
import { useStorePrompts } from '@/hooks/useStorePrompts';
import { useWrite } from '@/hooks/useWrite';

export default function ManageStoresScreen() {
  const { stores, gifts, tables } = useGiftData();
  const { confirm } = useDialogs();
  const { promptNewStore, promptStoreRename } = useStorePrompts();
  const write = useWrite();
  const giftsByStoreId = groupBy(gifts, (gift) => gift.storeId);
  const customStores = stores.filter((store) => !store.isPreset);
  const items = [
    {
      type: 'section',
      key: 'custom',
      title: 'Your stores',
      hint: customStores.length === 0 && 'Add the shops you like. Emoji are welcome.',
    },
    ...customStores,
    {
      type: 'section',
      key: 'presets',
      title: 'Built-in stores',
      hint: "Switch off the ones you don't shop at.",
    },
    ...stores.filter((store) => store.isPreset),
  ];

  async function confirmDeletion(store) {
    const giftCount = tables.gifts.filter((gift) => gift.storeId === store.id).length;
    const isConfirmed = await confirm({
      title: `Delete ${store.name}?`,
      message:
        giftCount > 0
          ? `${formatCount(giftCount, 'gift')} will be left with no store.`
          : 'No gift uses this store.',
      confirmLabel: 'Delete store',
      isDestructive: true,
    });
    if (isConfirmed) await write(deleteStore, { storeId: store.id });
  }

  function renderStore(store) {
    const giftCount = giftsByStoreId.get(store.id)?.length ?? 0;
    const rowProps = {
      title: store.name,
      subtitle: giftCount > 0 && formatCount(giftCount, 'gift'),
      leading: <Badge letters={getMonogram(store.name)} tone={store.tone} size={40} isSquare />,
    };
    if (store.isPreset) {
      return (
        <Row
          {...rowProps}
          role="switch"
          label={`Show ${store.name}`}
          aria-checked={!store.hidden}
          trailing={<Toggle isOn={!store.hidden} />}
          onPress={() => write(setStoreHidden, { storeId: store.id, hidden: !store.hidden })}
        />
      );
    }
    return (
      <Row
        {...rowProps}
        accessory={
          <View style={styles.actions}>
            <IconButton
              icon="create-outline"
              label={`Rename ${store.name}`}
              color="secondary"
              fill={null}
              onPress={() => promptStoreRename(store)}
            />
            <IconButton
              icon="trash-outline"
              label={`Delete ${store.name}`}
              color="danger"
              fill={null}
              onPress={() => confirmDeletion(store)}
            />
          </View>
        }
      />
    );
  }

  function renderItem({ item }) {
    if (item.type !== 'section') return renderStore(item);
    return (
      <>
        <SectionHeader title={item.title} />
        {item.hint && <Hint>{item.hint}</Hint>}
      </>
    );
  }

  return (
    <Screen
      header={<Header title="Manage stores" />}
      footer={<Button label="New store" icon="add" onPress={promptNewStore} />}
    >
      <List data={items} renderItem={renderItem} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
