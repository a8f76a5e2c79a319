/** The pending list file: its preview, or the reason why it cannot be read. */
import { useEffect } from 'react';
import Button from '@/components/Button';
import ErrorState from '@/components/ErrorState';
import MessageScreen from '@/components/layout/MessageScreen';
import StateMessage from '@/components/StateMessage';
import { usePendingImport } from '@/context/PendingImportContext';
import { useFilePickers } from '@/hooks/useFilePickers';
import ImportPreview from './ImportPreview';

const TITLE = 'Import a list';

export default function ImportListScreen({ route }) {
  const { importId } = route.params;
  const { pendingImport, clearImport } = usePendingImport();
  const { pickListFile } = useFilePickers();
  const { id, list, error } = pendingImport ?? {};

  useEffect(() => () => clearImport(importId), [clearImport, importId]);

  if (list) return <ImportPreview key={id} title={TITLE} list={list} />;
  return (
    <MessageScreen title={TITLE}>
      {error ? (
        <ErrorState title="This file can't be read" error={error}>
          <Button label="Choose another file" onPress={pickListFile} />
        </ErrorState>
      ) : (
        <StateMessage isLoading title="Reading the list" />
      )}
    </MessageScreen>
  );
}
