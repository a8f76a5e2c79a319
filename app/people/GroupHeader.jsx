/** A group's name, spending and menu. `group` is null for the recipients without one. */
import { useNavigation } from '@react-navigation/native';
import IconButton from '@/components/IconButton';
import SectionHeader from '@/components/SectionHeader';
import { useDialogs } from '@/context/DialogContext';
import { useFormatCents, useRepository } from '@/context/GiftDataContext';
import { deleteGroup, moveGroup } from '@/database/groups';
import { describeTotalSpending } from '@/domain/budget';
import { NO_GROUP_LABEL } from '@/domain/people';
import { buildGroupDocument } from '@/domain/printDocuments';
import { formatCount } from '@/domain/format';
import { useGroupPrompts } from '@/hooks/useGroupPrompts';
import { usePrint } from '@/hooks/usePrint';
import { useWrite } from '@/hooks/useWrite';

export default function GroupHeader({ title, group, summaries }) {
  const navigation = useNavigation();
  const repository = useRepository();
  const formatCents = useFormatCents();
  const { confirm, showMenu } = useDialogs();
  const { promptGroupRename } = useGroupPrompts();
  const print = usePrint();
  const write = useWrite();
  const groupId = group?.id ?? null;
  const hasMembers = summaries.length > 0;

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${title}?`,
      message: hasMembers
        ? `Its ${formatCount(summaries.length, 'person')} will move to “${NO_GROUP_LABEL}” and keep their gifts.`
        : 'No one is in this group.',
      confirmLabel: 'Delete group',
      isDestructive: true,
    });
    if (isConfirmed) await write(deleteGroup, { groupId });
  }

  function openMenu() {
    const { groups } = repository.getSnapshot();
    const moveByOffset = (offset) => write(moveGroup, { groupId, offset });
    showMenu({
      title,
      options: [
        {
          label: 'Add person',
          icon: 'person-add-outline',
          onSelect: () => navigation.navigate('RecipientEdit', { groupId }),
        },
        group && {
          label: 'Rename',
          icon: 'create-outline',
          onSelect: () => promptGroupRename(group),
        },
        group &&
          groupId !== groups[0].id && {
            label: 'Move up',
            icon: 'arrow-up',
            onSelect: () => moveByOffset(-1),
          },
        group &&
          groupId !== groups.at(-1).id && {
            label: 'Move down',
            icon: 'arrow-down',
            onSelect: () => moveByOffset(1),
          },
        hasMembers && {
          label: 'Share',
          icon: 'share-outline',
          onSelect: () => navigation.navigate('Share', { groupId }),
        },
        hasMembers && {
          label: 'Print',
          icon: 'print-outline',
          onSelect: () => print(buildGroupDocument, { groupId }),
        },
        group && {
          label: 'Delete',
          icon: 'trash-outline',
          isDestructive: true,
          onSelect: confirmDeletion,
        },
      ],
    });
  }

  return (
    <SectionHeader
      title={title}
      caption={hasMembers && describeTotalSpending(summaries, formatCents)}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${title}`}
          color="secondary"
          fill={null}
          onPress={openMenu}
        />
      }
    />
  );
}
