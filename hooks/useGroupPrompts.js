import { useMemo } from 'react';
import { useDialogs } from '@/context/DialogContext';
import { useRepository } from '@/context/GiftDataContext';
import { createGroups, renameGroup } from '@/database/groups';
import { parseGroupName } from '@/domain/fields';

/** Returns the prompts that name a group. `promptNewGroup` resolves to its id unless cancelled. */
export function useGroupPrompts() {
  const repository = useRepository();
  const { prompt } = useDialogs();

  return useMemo(() => {
    async function addGroup(text) {
      const groups = [{ name: parseGroupName(text) }];
      const [groupId] = (await repository.write(createGroups, { groups })).result;
      return groupId;
    }

    return {
      promptNewGroup: () =>
        prompt({
          title: 'New group',
          label: 'Group name',
          placeholder: 'Family, Friends, Teachers…',
          submitLabel: 'Add group',
          onSubmit: addGroup,
        }),
      promptGroupRename: (group) =>
        prompt({
          title: 'Rename group',
          label: 'Group name',
          initialText: group.name,
          onSubmit: (text) =>
            repository.write(renameGroup, { groupId: group.id, name: parseGroupName(text) }),
        }),
    };
  }, [repository, prompt]);
}
