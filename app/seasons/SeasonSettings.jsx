/** The Seasons section of Settings. It is absent until there is a season to start or look back on. */
import { useNavigation } from '@react-navigation/native';
import ActionList from '@/components/ActionList';
import { useGiftData } from '@/context/GiftDataContext';
import { getNextSeasonYear, listPastSeasonYears } from '@/domain/seasons';
import { useToday } from '@/hooks/useToday';

export default function SeasonSettings() {
  const navigation = useNavigation();
  const data = useGiftData();
  const nextYear = getNextSeasonYear(data.settings, useToday());
  const pastYears = listPastSeasonYears(data);
  if (nextYear === null && pastYears.length === 0) return null;

  const buildItem = (label, icon, screenName, year) => ({
    label,
    icon,
    hasChevron: true,
    onPress: () => navigation.navigate(screenName, { year }),
  });
  return (
    <ActionList
      title="Seasons"
      items={[
        nextYear &&
          buildItem(`Start Christmas ${nextYear}`, 'sparkles-outline', 'StartSeason', nextYear),
        ...pastYears.map((year) =>
          buildItem(`Christmas ${year}`, 'time-outline', 'PastSeason', year),
        ),
      ]}
    />
  );
}
