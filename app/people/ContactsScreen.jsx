/** Asks for contacts access, and shows the contact picker or the reason why it cannot. */
import { useCallback, useEffect, useRef } from 'react';
import Button from '@/components/Button';
import ErrorState from '@/components/ErrorState';
import MessageScreen from '@/components/layout/MessageScreen';
import Notice from '@/components/Notice';
import StateMessage from '@/components/StateMessage';
import TextButton from '@/components/TextButton';
import { useDevice } from '@/context/DeviceContext';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useTask } from '@/hooks/useTask';
import { loadContacts } from '@/workflows/contactImport';
import ContactPicker from './ContactPicker';

const TITLE = 'Import from contacts';

export default function ContactsScreen({ navigation }) {
  const device = useDevice();
  const runTask = useTask();
  const { value, error, reload } = useAsyncResult(
    useCallback(() => loadContacts(device), [device]),
  );
  const isInSettingsRef = useRef(false);

  // Only on return from Settings: on Android the permission request itself causes a resume.
  useEffect(
    () =>
      device.appState.subscribe((state) => {
        if (state !== 'active' || !isInSettingsRef.current) return;
        isInSettingsRef.current = false;
        reload();
      }),
    [device, reload],
  );

  function openSettings() {
    isInSettingsRef.current = true;
    runTask("Settings didn't open", device.links.openSettings);
  }

  const extendAccess = () =>
    runTask("Your contacts didn't open", () => device.contacts.extendAccess().then(reload));

  if (value && value.access !== 'denied') {
    const notice = value.access === 'limited' && (
      <Notice action={<TextButton label="Choose more contacts" onPress={extendAccess} />}>
        You have shared only some of your contacts with Garland.
      </Notice>
    );
    return <ContactPicker title={TITLE} contacts={value.contacts} notice={notice} />;
  }

  return (
    <MessageScreen title={TITLE}>
      {error && <ErrorState title="Your contacts didn't load" error={error} onRetry={reload} />}
      {!value && !error && <StateMessage isLoading title="Loading your contacts" />}
      {value && (
        <StateMessage
          icon="book-outline"
          tone="yellow"
          title="Garland can't see your contacts"
          message="Allow access in Settings to pick people from your address book. Garland copies only the names and photos you choose."
        >
          <Button label="Open settings" onPress={openSettings} />
          <Button
            label="Add a person by hand"
            variant="secondary"
            onPress={() => navigation.replace('RecipientEdit', {})}
          />
        </StateMessage>
      )}
    </MessageScreen>
  );
}
