/** The tabs, and the stack of screens that are pushed above them. */
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useRef, useState } from 'react';
import RestoreScreen from '@/app/backup/RestoreScreen';
import CopyGiftScreen from '@/app/gifts/CopyGiftScreen';
import GiftEditScreen from '@/app/gifts/GiftEditScreen';
import MoveGiftsScreen from '@/app/gifts/MoveGiftsScreen';
import NoteScreen from '@/app/gifts/NoteScreen';
import PinSettingScreen from '@/app/lock/PinSettingScreen';
import ContactsScreen from '@/app/people/ContactsScreen';
import RecipientEditScreen from '@/app/people/RecipientEditScreen';
import RecipientScreen from '@/app/people/RecipientScreen';
import PhotoScreen from '@/app/photos/PhotoScreen';
import SearchScreen from '@/app/search/SearchScreen';
import PastSeasonScreen from '@/app/seasons/PastSeasonScreen';
import StartSeasonScreen from '@/app/seasons/StartSeasonScreen';
import AboutScreen from '@/app/settings/AboutScreen';
import DeleteDataScreen from '@/app/settings/DeleteDataScreen';
import SettingsScreen from '@/app/settings/SettingsScreen';
import ImportListScreen from '@/app/sharing/ImportListScreen';
import ShareScreen from '@/app/sharing/ShareScreen';
import ManageStoresScreen from '@/app/stores/ManageStoresScreen';
import ShoppingListScreen from '@/app/stores/ShoppingListScreen';
import { ScreenDataProvider, useRepository } from '@/context/GiftDataContext';
import { usePalette } from '@/context/PaletteContext';

import { useShowSnackbar } from '@/context/SnackbarContext';
import ImportOpener from './ImportOpener';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Tabs: TabNavigator,
  Recipient: RecipientScreen,
  RecipientEdit: RecipientEditScreen,
  Contacts: ContactsScreen,
  GiftEdit: GiftEditScreen,
  Note: NoteScreen,
  CopyGift: CopyGiftScreen,
  MoveGifts: MoveGiftsScreen,
  Photo: PhotoScreen,
  Search: SearchScreen,
  ShoppingList: ShoppingListScreen,
  ManageStores: ManageStoresScreen,
  Share: ShareScreen,
  ImportList: ImportListScreen,
  StartSeason: StartSeasonScreen,
  PastSeason: PastSeasonScreen,
  Settings: SettingsScreen,
  PinSetting: PinSettingScreen,
  Restore: RestoreScreen,
  DeleteData: DeleteDataScreen,
  About: AboutScreen,
};

/** Returns the stack that reopens a form which Android ended behind a photo picker. */
function buildDraftState(draft) {
  if (!draft) return undefined;
  const formRoute = draft.routes.at(-1);
  const params = { ...formRoute.params, draftValues: draft.values };
  return { routes: draft.routes.with(-1, { ...formRoute, params }) };
}

export default function RootNavigator() {
  const repository = useRepository();
  const palette = usePalette();
  const navigationRef = useNavigationContainerRef();
  const [initialState] = useState(() => buildDraftState(repository.getUiState('draft')));

  const showSnackbar = useShowSnackbar();
  const routeCountRef = useRef(initialState?.routes.length ?? 1);

  const theme = useMemo(() => {
    const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } };
  }, [palette]);

  // A newly pushed screen may depend on the rows that Undo would change.
  function hideSnackbarOnPush({ routes }) {
    if (routes.length > routeCountRef.current) showSnackbar(null);
    routeCountRef.current = routes.length;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      onStateChange={hideSnackbarOnPush}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenDataProvider>{children}</ScreenDataProvider>}
      >
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <ImportOpener navigationRef={navigationRef} />
    </NavigationContainer>
  );
}
