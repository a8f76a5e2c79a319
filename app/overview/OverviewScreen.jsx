/** The Overview tab: the countdown, the totals, the status counts and who is over budget. */
import Amount from '@/components/Amount';
import List from '@/components/layout/List';
import Screen from '@/components/layout/Screen';
import TabHeader from '@/components/layout/TabHeader';
import NewSeasonCard from '@/components/NewSeasonCard';
import Avatar from '@/components/people/Avatar';
import Row from '@/components/Row';
import SectionHeader from '@/components/SectionHeader';
import TotalsCard from '@/components/TotalsCard';
import { useFormatCents, useGiftData } from '@/context/GiftDataContext';
import { sortBy } from '@/domain/collections';
import CountdownCard from './CountdownCard';
import StatusCard from './StatusCard';

export default function OverviewScreen({ navigation }) {
  const { summaries, gifts } = useGiftData();
  const formatCents = useFormatCents();
  const overBudget = sortBy(
    summaries.filter((summary) => summary.isOverBudget),
    (summary) => summary.remainingCents,
  );

  const renderPerson = ({ item: { recipient, remainingCents } }) => (
    <Row
      label={`${recipient.name}, ${formatCents(-remainingCents)} over budget`}
      title={recipient.name}
      tone="pink"
      leading={<Avatar recipient={recipient} tone="pink" size={40} />}
      trailing={<Amount cents={remainingCents} color="danger" />}
      hasChevron
      onPress={() => navigation.navigate('Recipient', { recipientId: recipient.id })}
    />
  );

  return (
    <Screen header={<TabHeader title="Overview" />}>
      <List
        data={overBudget}
        keyExtractor={(summary) => summary.recipient.id}
        renderItem={renderPerson}
        ListHeaderComponent={
          <>
            <CountdownCard />
            <NewSeasonCard />
            <TotalsCard summaries={summaries} />
            <StatusCard gifts={gifts} summaries={summaries} />
            {overBudget.length > 0 && <SectionHeader title="Over budget" />}
          </>
        }
      />
    </Screen>
  );
}
