/** A screen with Save in the header, where the keyboard cannot cover it. */
import { useEffect, useRef } from 'react';
import Button from '@/components/Button';
import Header from '@/components/layout/Header';
import Screen from '@/components/layout/Screen';
import ScrollBody from '@/components/layout/ScrollBody';

export default function FormScreen({ title, form, onSaved, children }) {
  const scrollRef = useRef(null);

  // Notes is the last field, and every other field is near the top.
  const firstInvalidName = Object.keys(form.errors).find((name) => form.errors[name]);
  useEffect(() => {
    if (firstInvalidName === 'notes') scrollRef.current.scrollToEnd();
    else if (firstInvalidName) scrollRef.current.scrollTo({ y: 0 });
  }, [firstInvalidName]);

  const header = (
    <Header title={title}>
      <Button
        label="Save"
        isCompact
        disabled={form.photoPicker.isSaving}
        onPress={() => form.submit(onSaved)}
      />
    </Header>
  );
  return (
    <Screen header={header}>
      <ScrollBody ref={scrollRef}>{children}</ScrollBody>
    </Screen>
  );
}
