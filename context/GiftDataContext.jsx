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

export function GiftDataProvider({ repository, children }) {
  const { locale } = useDevice();
  const data = useSyncExternalStore(repository.subscribe, repository.getSnapshot);
  const { currencySymbol } = data.settings;
  const moneyFormat = useMemo(() => ({ ...locale, currencySymbol }), [locale, currencySymbol]);
  return (
    <RepositoryContext value={repository}>
      <MoneyFormatContext value={moneyFormat}>
        <GiftDataContext value={data}>{children}</GiftDataContext>
      </MoneyFormatContext>
    </RepositoryContext>
  );
}

/** Wraps a stack screen, so that after a write the focused screen renders before those below it. */
export function ScreenDataProvider({ children }) {
  const data = useGiftData();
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
