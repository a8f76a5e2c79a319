/** The Progress tab: every gift in five status sections. `route.params.status` scrolls to one. */
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import ChipRow from '@/components/ChipRow';
import GiftListScreen from '@/components/gifts/GiftListScreen';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import Screen from '@/components/layout/Screen';
import TabHeader from '@/components/layout/TabHeader';
import NoGiftsState from '@/components/NoGiftsState';
import TextButton from '@/components/TextButton';
import { STATUS_DETAILS } from '@/constants/statuses';
import { spacing } from '@/constants/tokens';
import { useFormatCents, useGiftData } from '@/context/GiftDataContext';
import { usePalette } from '@/context/PaletteContext';
import { sumPrices } from '@/domain/budget';
import { buildStatusSections, describeRecipientAndStore } from '@/domain/gifts';
import { buildStatusDocument } from '@/domain/printDocuments';
import { formatCount, joinParts } from '@/domain/format';
import { useGiftSelection } from '@/hooks/useGiftSelection';
import { usePrint } from '@/hooks/usePrint';

export default function ProgressScreen({ navigation, route: { params } }) {
  const data = useGiftData();
  const { tones, border } = usePalette();
  const formatCents = useFormatCents();
  const selection = useGiftSelection();
  const print = usePrint();
  const scrollTarget = useMemo(() => params && { key: params.status }, [params]);

  if (data.gifts.length === 0) {
    return (
      <Screen header={<TabHeader title="Progress" />}>
        <NoGiftsState
          icon="checkmark-done"
          title="No gifts to track yet"
          message="Add gifts to someone's list, then follow them here from to do to wrapped."
        />
      </Screen>
    );
  }

  const sections = buildStatusSections(data.gifts).map(({ status, gifts }) => {
    const { label, icon, tone } = STATUS_DETAILS[status];
    const hasGifts = gifts.length > 0;
    return {
      key: status,
      title: label,
      leading: (
        <View style={styles.statusIcon}>
          <Icon name={icon} size={18} color={tones[tone].text} />
        </View>
      ),
      caption:
        hasGifts && joinParts(formatCount(gifts.length, 'gift'), formatCents(sumPrices(gifts))),
      action: hasGifts && (
        <IconButton
          icon="print-outline"
          label={`Print ${label}`}
          color="secondary"
          fill={null}
          onPress={() => print(buildStatusDocument, { status })}
        />
      ),
      emptyText: 'Nothing here right now.',
      gifts,
      describeGift: (gift) => describeRecipientAndStore(gift, data),
    };
  });

  const toolbar = (
    <View style={styles.toolbar}>
      <View style={styles.chips}>
        <ChipRow
          chips={sections.map(({ key, title, gifts }) => ({
            id: key,
            label: `${title} ${gifts.length}`,
          }))}
          onSelect={(status) => navigation.setParams({ status })}
        />
      </View>
      {!selection.isActive && (
        <>
          <View style={[styles.divider, { backgroundColor: border }]} />
          <TextButton label="Select" onPress={selection.startSelection} />
        </>
      )}
    </View>
  );
  return (
    <GiftListScreen
      selection={selection}
      sections={sections}
      header={<TabHeader title="Progress" hasSearch />}
      toolbar={toolbar}
      scrollTarget={scrollTarget}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingRight: spacing.lg },
  divider: { width: 1, marginVertical: spacing.xs, marginRight: spacing.sm },
  chips: { flex: 1 },
  statusIcon: { marginRight: spacing.sm },
});
