/** The repository, its current snapshot (see domain/giftData.js) and the money format. */
import { useIsFocused, useNavigationState } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useDeferredValue,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { formatMoney } from '@/domain/money';
import { useDevice } from './DeviceContext';

const RepositoryContext = createContext(null);
const GiftDataContext = createContext(null);
const MoneyFormatContext = createContext(null);

function useRepositorySetting(repository, name) {
  return useSyncExternalStore(repository.subscribe, () => repository.getSnapshot().settings[name]);
}

export function GiftDataProvider({ repository, children }) {
  const { locale } = useDevice();
  const currencySymbol = useRepositorySetting(repository, 'currencySymbol');
  const moneyFormat = useMemo(() => ({ ...locale, currencySymbol }), [locale, currencySymbol]);
  return (
    <RepositoryContext value={repository}>
      <MoneyFormatContext value={moneyFormat}>{children}</MoneyFormatContext>
    </RepositoryContext>
  );
}

/** Provides the snapshot to a stack screen. After a write, the focused screen renders first. */
export function ScreenDataProvider({ children }) {
  const { subscribe, getSnapshot } = useRepository();
  const data = useSyncExternalStore(subscribe, getSnapshot);
  const deferredData = useDeferredValue(data);
  const isFocused = useIsFocused();
  return <GiftDataContext value={isFocused ? data : deferredData}>{children}</GiftDataContext>;
}

/** Wraps a tab, which keeps its last data while another tab is current and catches up on return. */
export function TabDataProvider({ routeKey, children }) {
  const data = useGiftData();
  const isCurrent = useNavigationState((state) => state.routes[state.index].key === routeKey);
  const [shownData, setShownData] = useState(data);
  if (isCurrent && shownData !== data) setShownData(data);
  return <GiftDataContext value={shownData}>{children}</GiftDataContext>;
}

export function useRepository() {
  return useContext(RepositoryContext);
}

/** Returns one setting. Unlike `useGiftData`, it also works outside a screen. */
export function useSetting(name) {
  return useRepositorySetting(useRepository(), name);
}

export function useGiftData() {
  return useContext(GiftDataContext);
}

/** Returns `{ repository, device }`, the first argument of a workflow. */
export function useServices() {
  const repository = useRepository();
  const device = useDevice();
  return useMemo(() => ({ repository, device }), [repository, device]);
}

/** Returns `{ currencySymbol, decimalSeparator, groupSeparator }`. */
export function useMoneyFormat() {
  return useContext(MoneyFormatContext);
}

/** Returns the function that formats cents for display. */
export function useFormatCents() {
  const moneyFormat = useMoneyFormat();
  return useCallback((cents) => formatMoney(cents, moneyFormat), [moneyFormat]);
}
