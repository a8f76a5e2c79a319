/** The searchable list of people, in group sections, that "Copy to…" and "Move to…" share. */
import { useState } from 'react';
import SearchField from '@/components/forms/SearchField';
import List from '@/components/layout/List';
import SectionHeader from '@/components/SectionHeader';
import StateMessage from '@/components/StateMessage';
import { useGiftData } from '@/context/GiftDataContext';
import { buildGroupSections } from '@/domain/people';
import { filterByName } from '@/domain/search';

const MIN_COUNT_FOR_SEARCH = 9;

/** `renderSectionAction(title, recipients)` returns the control at the end of a section header. */
export default function RecipientChooser({ recipients, renderRecipient, renderSectionAction }) {
  const { groups, summariesById } = useGiftData();
  const [query, setQuery] = useState('');
  const matches = filterByName(recipients, query).map(({ id }) => summariesById.get(id));
  const items = buildGroupSections(groups, matches)
    .filter(({ summaries }) => summaries.length > 0)
    .flatMap(({ id, title, summaries }) => [
      { type: 'group', key: id, title, summaries },
      ...summaries.map((summary) => ({ type: 'person', key: summary.recipient.id, summary })),
    ]);

  function renderItem({ item: { type, title, summaries, summary } }) {
    if (type === 'person') return renderRecipient(summary);
    const action = renderSectionAction?.(
      title,
      summaries.map(({ recipient }) => recipient),
    );
    return <SectionHeader title={title} action={action} />;
  }

  return (
    <>
      {recipients.length >= MIN_COUNT_FOR_SEARCH && (
        <SearchField label="Search people" value={query} onChangeText={setQuery} />
      )}
      <List
        data={items}
        renderItem={renderItem}
        ListEmptyComponent={
          query === '' ? (
            <StateMessage
              icon="people-outline"
              title="No one else yet"
              message="Add another person on the People tab first."
            />
          ) : (
            <StateMessage icon="search" title="No matches" message="Try another spelling." />
          )
        }
      />
    </>
  );
}
