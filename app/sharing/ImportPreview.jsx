/** What a list file holds, with a checkbox for each person. */
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Header from '@/components/layout/Header';
import List from '@/components/layout/List';
import Screen from '@/components/layout/Screen';
import PersonCheckRow from '@/components/people/PersonCheckRow';
import Text from '@/components/Text';
import { useDialogs } from '@/context/DialogContext';
import { useGiftData, useServices } from '@/context/GiftDataContext';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { groupBy, listIds } from '@/domain/collections';
import { createNameChecker } from '@/domain/people';
import { selectRecipients } from '@/domain/sharedList';
import { formatCount, formatListSize, joinParts } from '@/domain/format';
import { useToggleSet } from '@/hooks/useToggleSet';
import { useTask } from '@/hooks/useTask';
import { importList } from '@/workflows/listImport';

export default function ImportPreview({ title, list }) {
  const navigation = useNavigation();
  const services = useServices();
  const { recipients, settings } = useGiftData();
  const { runWithProgress, showNotice } = useDialogs();
  const showSnackbar = useShowSnackbar();
  const runTask = useTask();
  const [checkedIds, toggleIds] = useToggleSet(() => listIds(list.recipients));
  const hasName = useMemo(() => createNameChecker(recipients), [recipients]);
  const giftsByRecipientId = useMemo(() => groupBy(list.gifts, (gift) => gift.recipientId), [list]);
  const chosenList = selectRecipients(list, checkedIds);
  const size = formatListSize(chosenList);
  const hasOtherCurrency =
    list.currencySymbol !== null && list.currencySymbol !== settings.currencySymbol;

  async function importChosen() {
    const { skippedPhotoCount } = await runWithProgress('Importing the list', (onProgress) =>
      importList(services, { list: chosenList, onProgress }),
    );
    navigation.goBack();
    if (skippedPhotoCount === 0) {
      showSnackbar({ message: `Imported ${size}` });
    } else {
      showNotice({
        title: `Imported ${size}`,
        message: `Left out ${formatCount(skippedPhotoCount, 'photo')} that couldn't be read.`,
      });
    }
  }

  function renderPerson({ item: person }) {
    const isKnown = hasName(person.name);
    const giftCount = formatCount(giftsByRecipientId.get(person.id)?.length ?? 0, 'gift');
    return (
      <PersonCheckRow
        person={person}
        detail={joinParts(giftCount, isKnown && 'Already on your list')}
        isFlagged={isKnown}
        isChecked={checkedIds.has(person.id)}
        onToggle={toggleIds}
      />
    );
  }

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <>
          <Button
            label="Import as new"
            disabled={checkedIds.size === 0}
            onPress={() => runTask('Nothing was imported', importChosen)}
          />
          <Button label="Cancel" variant="secondary" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <List
        data={list.recipients}
        renderItem={renderPerson}
        ListHeaderComponent={
          <Card tone="blue">
            <Text role="heading" variant="headline">
              {size}
            </Text>
            <Text variant="detail" color="secondary">
              They are added as new people. Nothing on your own lists changes.
            </Text>
            {hasOtherCurrency && (
              <Text variant="label">
                This list is in {list.currencySymbol} and yours is in {settings.currencySymbol}.
                Amounts are not converted.
              </Text>
            )}
          </Card>
        }
      />
    </Screen>
  );
}
