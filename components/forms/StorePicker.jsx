/** Picks a store id or null, with recent stores first. */
import { memo } from 'react';
import { useGiftData } from '@/context/GiftDataContext';
import { listStoreChoices, NO_STORE_LABEL } from '@/domain/stores';
import { useStorePrompts } from '@/hooks/useStorePrompts';
import PickerField from './PickerField';

function StorePicker({ value, ...props }) {
  const { stores } = useGiftData();
  const { promptNewStore } = useStorePrompts();
  return (
    <PickerField
      label="Store"
      records={listStoreChoices(stores, value)}
      value={value}
      noneLabel={NO_STORE_LABEL}
      newLabel="New store…"
      onCreate={promptNewStore}
      {...props}
    />
  );
}

export default memo(StorePicker);
