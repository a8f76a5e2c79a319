/** Picks a group id or null. */
import { useGiftData } from '@/context/GiftDataContext';
import { NO_GROUP_LABEL } from '@/domain/people';
import { useGroupPrompts } from '@/hooks/useGroupPrompts';
import PickerField from './PickerField';

export default function GroupPicker(props) {
  const { groups } = useGiftData();
  const { promptNewGroup } = useGroupPrompts();
  return (
    <PickerField
      label="Group"
      records={groups}
      noneLabel={NO_GROUP_LABEL}
      newLabel="New group…"
      onCreate={promptNewGroup}
      {...props}
    />
  );
}
