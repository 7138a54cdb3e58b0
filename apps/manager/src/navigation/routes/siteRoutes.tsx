import { SiteFormScreen } from '../../screens/sites/SiteFormScreen';
import { SitesScreen } from '../../screens/sites/SitesScreen';
import { Drawer, FORM_OPTIONS, Stack } from '../navigators';

export const siteRoutes = {
  drawer: <Drawer.Screen name="Sites" component={SitesScreen} />,
  stack: (
    <>
      <Stack.Screen name="SiteForm" component={SiteFormScreen} options={FORM_OPTIONS} />
    </>
  ),
};
