import { SiteDetailScreen } from '../../screens/sites/SiteDetailScreen';
import { SiteFormScreen } from '../../screens/sites/SiteFormScreen';
import { SitesScreen } from '../../screens/sites/SitesScreen';
import { ZoneDetailScreen } from '../../screens/zones/ZoneDetailScreen';
import { ZoneFormScreen } from '../../screens/zones/ZoneFormScreen';
import { ZoneListFormScreen } from '../../screens/zones/ZoneListFormScreen';
import { Drawer, FORM_OPTIONS, Stack } from '../navigators';

export const siteRoutes = {
  drawer: <Drawer.Screen name="Sites" component={SitesScreen} />,
  stack: (
    <>
      <Stack.Screen name="SiteForm" component={SiteFormScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="SiteDetail" component={SiteDetailScreen} />
      <Stack.Screen name="ZoneForm" component={ZoneFormScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="ZoneListForm" component={ZoneListFormScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="ZoneDetail" component={ZoneDetailScreen} />
    </>
  ),
};
