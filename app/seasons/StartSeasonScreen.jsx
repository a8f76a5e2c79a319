/** Starts the season in `year`, with a choice of the unwrapped gifts to carry over. */
import { useState } from 'react';
import Button from '@/components/Button';
import Card from '@/components/Card';
import GiftCheckRow from '@/components/gifts/GiftCheckRow';
import Hint from '@/components/Hint';
import Header from '@/components/layout/Header';
import List from '@/components/layout/List';
import Screen from '@/components/layout/Screen';
import SectionHeader from '@/components/SectionHeader';
import SelectAllButton from '@/components/SelectAllButton';
import Text from '@/components/Text';
import { STATUS_DETAILS } from '@/constants/statuses';
import { useRepository } from '@/context/GiftDataContext';
import { startSeason } from '@/database/seasons';
import { listIds } from '@/domain/collections';
import { sortByStatus } from '@/domain/gifts';
import { formatCount, joinParts } from '@/domain/text';
import { useCheckedIds } from '@/hooks/useCheckedIds';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useWrite } from '@/hooks/useWrite';

export default function StartSeasonScreen({ navigation, route }) {
  const { year } = route.params;
  // The ending season, as it was when the screen opened.
  const [data] = useState(useRepository().getSnapshot);
  const write = useWrite();
  const runExclusively = useExclusiveAction();
  const endingYear = data.settings.seasonYear;
  const gifts = sortByStatus(data.gifts.filter((gift) => gift.status !== 'wrapped'));
  const [checkedIds, toggleIds] = useCheckedIds(() =>
    listIds(gifts.filter((gift) => gift.status === 'todo')),
  );
  const toggleGifts = (toggledGifts) => toggleIds(listIds(toggledGifts));

  async function start() {
    const input = { year, carriedGiftIds: [...checkedIds] };
    const { isSaved } = await write(startSeason, input, {
      undoMessage: `Christmas ${year} started`,
    });
    if (isSaved) navigation.popToTop();
  }

  const renderGift = ({ item: gift }) => (
    <GiftCheckRow
      gift={gift}
      detail={joinParts(
        data.recipientsById.get(gift.recipientId).name,
        STATUS_DETAILS[gift.status].label,
      )}
      isChecked={checkedIds.has(gift.id)}
      onSelect={toggleGifts}
    />
  );

  return (
    <Screen
      header={<Header title={`Christmas ${year}`} />}
      footer={
        <>
          <Text variant="caption" color="secondary" isCentered>
            {formatCount(checkedIds.size, 'gift')} will carry over
          </Text>
          <Button
            label={`Start Christmas ${year}`}
            icon="sparkles"
            onPress={() => runExclusively(start)}
          />
        </>
      }
    >
      <List
        data={gifts}
        renderItem={renderGift}
        ListHeaderComponent={
          <>
            <Card tone="mint">
              <Text role="heading" variant="headline">
                A fresh list, the same people
              </Text>
              <Text variant="detail" color="secondary">
                Your people, groups, stores and budgets stay. The gifts of {endingYear} become
                history, which you can look back on from each person’s list.
              </Text>
            </Card>
            <SectionHeader
              title="Carry over"
              action={
                <SelectAllButton
                  ids={listIds(gifts)}
                  checkedIds={checkedIds}
                  sectionTitle="Carry over"
                  onPress={() => toggleGifts(gifts)}
                />
              }
            />
            <Hint>
              {gifts.length > 0
                ? `Checked gifts move to ${year} and count toward its budgets.`
                : 'No gift is left unwrapped, so there is nothing to carry over.'}
            </Hint>
          </>
        }
      />
    </Screen>
  );
}
