import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { createI18n, NavigationRoot } from '@tidystamp/ui';
import { renderWithUi } from '@tidystamp/ui/testSupport/renderWithUi';
import { UserContext } from '../hooks/account/useAccount';
import { DependenciesContext } from '../hooks/useDependencies';
import { managerAreas } from '../i18n/managerAreas';
import * as scopedQueries from '../services/scopedQueries';

// React Query notifies from a timer, which can fire after the `act` of the press that caused it.
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

const Stack = createNativeStackNavigator();

const manager = {
  id: 'alex',
  authUid: 'alex',
  orgId: 'brightside',
  role: 'manager',
  name: 'Alex Kim',
  email: 'alex@example.com',
  language: 'en',
  siteIds: [],
  pushTokens: [],
  pushEnabled: true,
  alertsReadAt: null,
};

/**
 * Answers each query with the `records` of its collection, or fails it when they are an Error.
 * The only filter that it applies is a member's site.
 */
function stubQueries(records) {
  const loadRecords = async (collectionName, siteId) => {
    if (records[collectionName] instanceof Error) throw records[collectionName];
    const items = records[collectionName] ?? [];
    return collectionName === 'members' && siteId
      ? items.filter(({ siteIds }) => siteIds.includes(siteId))
      : items;
  };
  const createSubscription = (promise) => (onData, onError) => {
    promise.then(onData, onError);
    return () => {};
  };
  const implementations = {
    fetchRecords: (_scope, { collectionName }) => loadRecords(collectionName),
    countRecords: async (_scope, { collectionName }) => (await loadRecords(collectionName)).length,
    subscribeToRecords: (_scope, { collectionName, siteId }) =>
      createSubscription(loadRecords(collectionName, siteId)),
    subscribeToRecord: (_app, collectionName, recordId) =>
      createSubscription(
        loadRecords(collectionName).then(
          (items) => items.find(({ id }) => id === recordId) ?? null,
        ),
      ),
  };
  for (const [name, implementation] of Object.entries(implementations)) {
    jest.spyOn(scopedQueries, name).mockImplementation(implementation);
  }
}

/** Renders one screen for a signed-in user. `navigationActions` collects where it navigates. */
export function renderScreen(
  ScreenComponent,
  {
    params,
    user = {},
    records = {},
    callFunction = jest.fn(),
    deviceAdapters = {},
    buildInfo = {},
  } = {},
) {
  stubQueries(records);
  const signedInUser = { ...manager, ...user };
  const navigationActions = [];
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });

  const view = renderWithUi(
    <DependenciesContext value={{ firebaseClient: { callFunction }, deviceAdapters, buildInfo }}>
      <QueryClientProvider client={queryClient}>
        <UserContext value={signedInUser}>
          <NavigationRoot onUnhandledAction={(action) => navigationActions.push(action)}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Subject" component={ScreenComponent} initialParams={params} />
            </Stack.Navigator>
          </NavigationRoot>
        </UserContext>
      </QueryClientProvider>
    </DependenciesContext>,
    { i18n: createI18n('manager', managerAreas, signedInUser.language) },
  );
  return { ...view, callFunction, navigationActions };
}
