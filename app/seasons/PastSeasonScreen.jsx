/** A past season, read-only: its totals, and each person's gifts against that year's budget. */
import PastGiftRow from '@/components/gifts/PastGiftRow';
import Hint from '@/components/Hint';
import Header from '@/components/layout/Header';
import List from '@/components/layout/List';
import Screen from '@/components/layout/Screen';
import SectionHeader from '@/components/SectionHeader';
import TotalsCard from '@/components/TotalsCard';
import { useFormatCents, useGiftData } from '@/context/GiftDataContext';
import { describeSpending } from '@/domain/budget';
import { summarizePastSeason } from '@/domain/seasons';

export default function PastSeasonScreen({ route }) {
  const { year } = route.params;
  const formatCents = useFormatCents();
  const summaries = summarizePastSeason(useGiftData(), year);
  const items = summaries.flatMap((summary) => [
    { type: 'person', key: summary.recipient.id, summary },
    ...summary.gifts.map((gift) => ({ type: 'gift', key: gift.id, gift })),
  ]);

  function renderItem({ item: { summary, gift } }) {
    if (gift) return <PastGiftRow gift={gift} />;
    return (
      <>
        <SectionHeader
          title={summary.recipient.name}
          caption={describeSpending(summary, formatCents)}
        />
        {summary.gifts.length === 0 && <Hint>No gifts that year.</Hint>}
      </>
    );
  }

  return (
    <Screen header={<Header title={`Christmas ${year}`} />}>
      <List
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={<TotalsCard summaries={summaries} />}
      />
    </Screen>
  );
}
