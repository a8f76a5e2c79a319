/** Shares the recipient in `recipientId` or their group, or the group in `groupId`. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ActionList from '@/components/ActionList';
import Button from '@/components/Button';
import ChipRow from '@/components/ChipRow';
import FieldLabel from '@/components/forms/FieldLabel';
import Header from '@/components/layout/Header';
import List from '@/components/layout/List';
import Screen from '@/components/layout/Screen';
import PersonCheckRow from '@/components/people/PersonCheckRow';
import Text from '@/components/Text';
import { spacing } from '@/constants/tokens';
import { useGiftData } from '@/context/GiftDataContext';
import { listIds } from '@/domain/collections';
import { selectRecipients } from '@/domain/sharedList';
import { formatCount, formatListSize } from '@/domain/format';
import { useToggleSet } from '@/hooks/useToggleSet';
import { useListSharing } from '@/hooks/useListSharing';

const INCLUDE_LABELS = {
  includesPrices: 'Prices and budgets',
  includesNotes: 'Notes and links',
  includesPhotos: 'Photos',
};

export default function ShareScreen({ route: { params } }) {
  const data = useGiftData();
  const { sendFile, sendText } = useListSharing();
  const recipient = data.recipientsById.get(params.recipientId);
  const groupId = recipient ? recipient.groupId : params.groupId;
  const group = data.groupsById.get(groupId);
  const [scope, setScope] = useState(recipient ? 'recipient' : 'group');
  const [excludedIds, toggleIds] = useToggleSet();
  const [includes, setIncludes] = useState({
    includesPrices: true,
    includesNotes: true,
    includesPhotos: true,
  });

  const isGroup = scope === 'group';
  const members = isGroup
    ? data.recipients.filter((member) => member.groupId === groupId)
    : [recipient];
  const recipientIds = new Set(listIds(members).filter((id) => !excludedIds.has(id)));
  const options = { recipientIds, includesGroup: isGroup, ...includes };
  const listName = isGroup ? (group?.name ?? 'Gifts') : recipient.name;

  const renderMember = ({ item: member }) => (
    <PersonCheckRow
      person={member}
      detail={formatCount(data.summariesById.get(member.id).gifts.length, 'gift')}
      isChecked={recipientIds.has(member.id)}
      onToggle={toggleIds}
    />
  );
  const includeItems = Object.entries(INCLUDE_LABELS).map(([name, label]) => ({
    label,
    isOn: includes[name],
    onPress: () => setIncludes({ ...includes, [name]: !includes[name] }),
  }));
  const isEmpty = recipientIds.size === 0;

  return (
    <Screen
      header={<Header title="Share" />}
      footer={
        <>
          <Text variant="caption" color="secondary" isCentered>
            {formatListSize(selectRecipients(data, recipientIds))}
          </Text>
          <Button
            label="Send list file"
            icon="share-outline"
            disabled={isEmpty}
            onPress={() => sendFile(listName, options)}
          />
          <Button
            label="Send as text"
            icon="chatbubble-outline"
            variant="secondary"
            disabled={isEmpty}
            onPress={() => sendText(listName, options)}
          />
        </>
      }
    >
      {recipient && group && (
        <ChipRow
          chips={[
            { id: 'recipient', label: `Just ${recipient.name}` },
            { id: 'group', label: `All of ${group.name}` },
          ]}
          selectedId={scope}
          onSelect={setScope}
        />
      )}
      <List
        data={members}
        renderItem={renderMember}
        ListHeaderComponent={
          isGroup ? (
            <FieldLabel>Sending this to someone on the list? Uncheck them.</FieldLabel>
          ) : null
        }
        ListHeaderComponentStyle={styles.gap}
        ListFooterComponent={<ActionList title="Include" items={includeItems} />}
        ListFooterComponentStyle={styles.gap}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gap: { paddingTop: spacing.sm },
});
