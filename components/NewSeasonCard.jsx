/** From 26 December, the offer to start the next season. Otherwise nothing. */
import { useNavigation } from '@react-navigation/native';
import { useGiftData } from '@/context/GiftDataContext';
import { getNextSeasonYear } from '@/domain/seasons';
import { useToday } from '@/hooks/useToday';
import Badge from './Badge';
import Row from './Row';

export default function NewSeasonCard() {
  const navigation = useNavigation();
  const { settings } = useGiftData();
  const year = getNextSeasonYear(settings, useToday());
  if (year === null) return null;
  return (
    <Row
      label={`Start Christmas ${year}`}
      title={`Start Christmas ${year}`}
      subtitle={`${settings.seasonYear} stays as history`}
      tone="mint"
      leading={<Badge icon="sparkles" tone="mint" isOnCard />}
      hasChevron
      onPress={() => navigation.navigate('StartSeason', { year })}
    />
  );
}
