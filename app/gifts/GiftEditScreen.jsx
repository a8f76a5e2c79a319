/** Edits the gift in `giftId`, or adds one for `recipientId`. */
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import ActionList from '@/components/ActionList';
import AmountField from '@/components/forms/AmountField';
import FieldRow from '@/components/forms/FieldRow';
import FormScreen from '@/components/forms/FormScreen';
import NameAndPhotoFields from '@/components/forms/NameAndPhotoFields';
import StorePicker from '@/components/forms/StorePicker';
import TextField from '@/components/forms/TextField';
import Notice from '@/components/Notice';
import { scaleWithText } from '@/components/textScale';
import { useGiftData } from '@/context/GiftDataContext';
import { findRepeatYear, listRecipientHistory } from '@/domain/seasons';
import { useGiftActions } from '@/hooks/useGiftActions';
import { useGiftForm } from '@/hooks/useGiftForm';
import LinkField from './LinkField';
import StatusField from './StatusField';

export default function GiftEditScreen({ navigation, route }) {
  const { giftId } = route.params;
  const data = useGiftData();
  const actions = useGiftActions();
  const gift = data.gifts.find(({ id }) => id === giftId);
  const recipientId = gift?.recipientId ?? route.params.recipientId;
  const form = useGiftForm({ gift, recipientId });
  const recipient = data.recipientsById.get(recipientId);
  const history = useMemo(() => listRecipientHistory(data, recipientId), [data, recipientId]);
  // The gift was just deleted, and this screen is closing.
  if (!recipient) return null;

  const repeatYear = findRepeatYear(history, form.values.title);

  function handleChangeStore(storeId) {
    form.setValue('storeId', storeId);
    form.setValue('isStoreChosen', true);
  }

  async function handleDelete() {
    if (await actions.removeGifts([gift])) form.leaveScreen();
  }

  // Copying and moving save the form first, so that they act on what the user sees.
  const actionItems = [
    {
      label: 'Copy to…',
      icon: 'copy-outline',
      onPress: () => form.submit(() => navigation.navigate('CopyGift', { giftId })),
    },
    {
      label: 'Move to…',
      icon: 'arrow-redo-outline',
      onPress: () => form.submit(() => actions.chooseRecipient([gift])),
    },
    { label: 'Delete gift', icon: 'trash-outline', isDestructive: true, onPress: handleDelete },
  ];

  return (
    <FormScreen
      title={gift ? 'Edit gift' : 'New gift'}
      form={form}
      onSaved={() => form.leaveScreen()}
    >
      <NameAndPhotoFields
        form={form}
        name="title"
        label={`Gift for ${recipient.name}`}
        autoFocus={!gift}
      />
      {repeatYear && (
        <Notice icon="time-outline">
          {recipient.name} got this for Christmas {repeatYear}.
        </Notice>
      )}
      <StatusField
        value={form.values.status}
        onChange={(status) => form.setValue('status', status)}
      />
      <FieldRow>
        <AmountField label="Price" style={styles.price} {...form.bindField('price')} />
        <StorePicker
          value={form.values.storeId}
          onChange={handleChangeStore}
          style={styles.store}
        />
      </FieldRow>
      <LinkField {...form.bindField('link')} />
      <TextField
        label="Notes"
        placeholder="Size, color, where it's hidden"
        multiline
        {...form.bindField('notes')}
      />
      {gift && <ActionList items={actionItems} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  price: { flexGrow: 1, flexBasis: scaleWithText(132) },
  store: { flexGrow: 4, flexBasis: scaleWithText(144) },
});
