/** Opens the preview of each pending import. It renders nothing. */
import { useEffect, useRef } from 'react';
import { useOpenDialogs } from '@/context/DialogContext';
import { usePendingImport } from '@/context/PendingImportContext';

export default function ImportOpener({ navigationRef }) {
  const importId = usePendingImport().pendingImport?.id;
  const hasOpenDialog = useOpenDialogs().length > 0;
  const openedIdRef = useRef(null);

  // A task behind a dialog may end by closing the top screen, so the preview waits for the dialog.
  useEffect(() => {
    if (!importId || hasOpenDialog || importId === openedIdRef.current) return;
    openedIdRef.current = importId;
    navigationRef.navigate('ImportList', { importId });
  }, [navigationRef, importId, hasOpenDialog]);

  return null;
}
