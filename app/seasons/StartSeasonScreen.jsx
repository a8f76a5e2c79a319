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
import { useGiftData } from '@/context/GiftDataContext';
import { startSeason } from '@/database/seasons';
import { listIds } from '@/domain/collections';
import { sortByStatus } from '@/domain/gifts';
import { formatCount, joinParts } from '@/domain/format';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useWrite } from '@/hooks/useWrite';

export default function StartSeasonScreen({ navigation, route }) {
  const { year } = route.params;
  const data = useGiftData();
  const write = useWrite();
  const runExclusively = useExclusiveAction();
  const endingYear = data.settings.seasonYear;
  const gifts = sortByStatus(data.gifts.filter((gift) => gift.status !== 'wrapped'));
  // To-do gifts start checked, also those that an import adds while this screen is open.
  const [choicesById, setChoicesById] = useState({});
  const isChecked = (gift) => choicesById[gift.id] ?? gift.status === 'todo';
  const checkedIds = new Set(listIds(gifts.filter(isChecked)));

  function toggleGifts(toggledGifts) {
    const choice = !toggledGifts.every(isChecked);
    setChoicesById({
      ...choicesById,
      ...Object.fromEntries(toggledGifts.map(({ id }) => [id, choice])),
    });
  }

  async function startYear() {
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
            onPress={() => runExclusively(startYear)}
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
