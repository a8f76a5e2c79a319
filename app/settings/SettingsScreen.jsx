/** Settings: the lock, lists, seasons, backup and the app itself. */
import BackupSettings from '@/app/backup/BackupSettings';
import LockSettings from '@/app/lock/LockSettings';
import SeasonSettings from '@/app/seasons/SeasonSettings';
import ActionList from '@/components/ActionList';
import Header from '@/components/layout/Header';
import Screen from '@/components/layout/Screen';
import ScrollBody from '@/components/layout/ScrollBody';
import { useDialogs } from '@/context/DialogContext';
import { useGiftData, useRepository } from '@/context/GiftDataContext';
import { updateSettings } from '@/database/settings';
import { parseCurrencySymbol } from '@/domain/fields';
import { useFilePickers } from '@/hooks/useFilePickers';

export default function SettingsScreen({ navigation }) {
  const repository = useRepository();
  const { currencySymbol } = useGiftData().settings;
  const { prompt } = useDialogs();
  const { pickListFile } = useFilePickers();

  const promptCurrency = () =>
    prompt({
      title: 'Currency symbol',
      message: 'Only the symbol changes. Amounts are not converted.',
      label: 'Symbol',
      initialText: currencySymbol,
      onSubmit: (text) =>
        repository.write(updateSettings, { currencySymbol: parseCurrencySymbol(text) }),
    });

  return (
    <Screen header={<Header title="Settings" />}>
      <ScrollBody>
        <LockSettings />
        <ActionList
          title="Lists"
          items={[
            {
              label: 'Currency symbol',
              detail: currencySymbol,
              icon: 'cash-outline',
              hasChevron: true,
              onPress: promptCurrency,
            },
            {
              label: 'Manage stores',
              icon: 'storefront-outline',
              hasChevron: true,
              onPress: () => navigation.navigate('ManageStores'),
            },
            { label: 'Import a list', icon: 'document-text-outline', onPress: pickListFile },
          ]}
        />
        <SeasonSettings />
        <BackupSettings />
        <ActionList
          title="Garland"
          items={[
            {
              label: 'About and privacy',
              icon: 'information-circle-outline',
              hasChevron: true,
              onPress: () => navigation.navigate('About'),
            },
            {
              label: 'Delete all data',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => navigation.navigate('DeleteData'),
            },
          ]}
        />
      </ScrollBody>
    </Screen>
  );
}
