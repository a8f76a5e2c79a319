/** A screen of gifts in sections, with select mode. The lists by person, status and store use it. */
import { useEffect, useEffectEvent, useRef } from 'react';
import Hint from '@/components/Hint';
import IconButton from '@/components/IconButton';
import Header from '@/components/layout/Header';
import List from '@/components/layout/List';
import Screen from '@/components/layout/Screen';
import SectionHeader from '@/components/SectionHeader';
import SelectAllButton from '@/components/SelectAllButton';
import { listIds } from '@/domain/collections';
import { useGiftActions } from '@/hooks/useGiftActions';
import GiftCheckRow from './GiftCheckRow';
import GiftRow from './GiftRow';
import SelectionBar from './SelectionBar';
import ShoppingRow from './ShoppingRow';

function flattenSections(sections) {
  return sections.flatMap((section) => [
    { type: 'section', key: section.key, section },
    ...section.gifts.map((gift) => ({
      type: section.isChecklist ? 'shopping' : 'gift',
      key: gift.id,
      gift,
      section,
    })),
  ]);
}

/**
 * @param {object} selection From `useGiftSelection`.
 * @param {object[]} sections `{ key, title, gifts, describeGift, leading?, caption?, action?,
 *   emptyText?, isChecklist? }`. `describeGift(gift)` returns the second line of a row.
 * @param {{ key: string }} [scrollTarget] Each new object scrolls to the section with that key.
 */
export default function GiftListScreen({
  selection,
  sections,
  header,
  toolbar,
  footer,
  scrollTarget,
  ...listProps
}) {
  const actions = useGiftActions();
  const listRef = useRef(null);
  const isLoadedRef = useRef(false);
  const { isActive, selectedIds, toggleGifts } = selection;
  const items = flattenSections(sections);

  function scrollToTarget() {
    const index = scrollTarget ? items.findIndex((item) => item.key === scrollTarget.key) : -1;
    if (index >= 0) listRef.current.scrollToIndex({ index });
  }

  function handleLoad() {
    isLoadedRef.current = true;
    scrollToTarget();
  }

  const scrollIfLoaded = useEffectEvent(() => isLoadedRef.current && scrollToTarget());
  useEffect(() => {
    scrollIfLoaded();
  }, [scrollTarget]);

  function renderSection({ title, leading, caption, action, gifts, emptyText }) {
    const selectAllButton = isActive && (
      <SelectAllButton
        ids={listIds(gifts)}
        checkedIds={selectedIds}
        sectionTitle={title}
        onPress={() => toggleGifts(gifts)}
      />
    );
    return (
      <>
        <SectionHeader
          title={title}
          leading={leading}
          caption={!isActive && caption}
          action={selectAllButton || action}
        />
        {gifts.length === 0 && <Hint>{emptyText}</Hint>}
      </>
    );
  }

  function renderItem({ item: { type, section, gift } }) {
    if (type === 'section') return renderSection(section);
    const rowProps = { gift, detail: section.describeGift(gift), onSelect: toggleGifts };
    if (isActive) return <GiftCheckRow {...rowProps} isChecked={selectedIds.has(gift.id)} />;
    const RowComponent = type === 'shopping' ? ShoppingRow : GiftRow;
    return <RowComponent {...rowProps} actions={actions} />;
  }

  const list = (
    <List ref={listRef} data={items} renderItem={renderItem} onLoad={handleLoad} {...listProps} />
  );
  if (!isActive) {
    return (
      <Screen header={header} footer={footer}>
        {toolbar}
        {list}
      </Screen>
    );
  }

  const selectedGifts = sections.flatMap(({ gifts }) =>
    gifts.filter(({ id }) => selectedIds.has(id)),
  );
  const closeButton = (
    <IconButton icon="close" label="Stop selecting" onPress={selection.endSelection} />
  );
  return (
    <Screen
      header={<Header title={`${selectedGifts.length} selected`} leading={closeButton} />}
      footer={
        <SelectionBar gifts={selectedGifts} actions={actions} onDone={selection.endSelection} />
      }
    >
      {toolbar}
      {list}
    </Screen>
  );
}
