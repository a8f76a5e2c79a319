/** The wrapper that both navigators put around each screen. */
import { ScreenDataProvider } from '@/context/GiftDataContext';

export function renderScreenLayout({ children }) {
  return <ScreenDataProvider>{children}</ScreenDataProvider>;
}
