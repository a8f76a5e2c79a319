/** Deletes all data from Settings. */
import Header from '@/components/layout/Header';
import Screen from '@/components/layout/Screen';
import ScrollBody from '@/components/layout/ScrollBody';
import ResetForm from '@/components/ResetForm';

export default function DeleteDataScreen() {
  return (
    <Screen header={<Header title="Delete all data" />}>
      <ScrollBody>
        <ResetForm message="This deletes every person, gift, photo and past Christmas on this phone, and turns the lock off. Back up first if you might want them again." />
      </ScrollBody>
    </Screen>
  );
}
