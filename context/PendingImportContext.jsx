/**
 * The list file that is waiting to be imported: `{ id, list?, error? }`, with neither while it is
 * being read. A file is read on arrival, because its read grant is temporary, and held until unlock.
 */
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { readIncomingList } from '@/workflows/listImport';
import { useDevice } from './DeviceContext';

const PendingImportContext = createContext(null);

export function PendingImportProvider({ children }) {
  const device = useDevice();
  const [pendingImport, setPendingImport] = useState(null);
  const lastIdRef = useRef(0);

  const startImport = useCallback(async (listPromise) => {
    lastIdRef.current += 1;
    const id = lastIdRef.current;
    setPendingImport({ id });
    const outcome = await listPromise.then(
      (list) => ({ list }),
      (error) => ({ error }),
    );
    setPendingImport((current) => (current?.id === id ? { id, ...outcome } : current));
  }, []);
  const clearImport = useCallback(
    (id) => setPendingImport((current) => (current?.id === id ? null : current)),
    [],
  );

  useEffect(
    () => device.links.subscribeToFiles((uri) => startImport(readIncomingList(device, uri))),
    [device, startImport],
  );

  const value = useMemo(
    () => ({ pendingImport, startImport, clearImport }),
    [pendingImport, startImport, clearImport],
  );
  return <PendingImportContext value={value}>{children}</PendingImportContext>;
}

export function usePendingImport() {
  return useContext(PendingImportContext);
}
