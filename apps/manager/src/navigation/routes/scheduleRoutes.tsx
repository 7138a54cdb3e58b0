import { AlertsScreen } from '../../screens/alerts/AlertsScreen';
import { Drawer } from '../navigators';

export const scheduleRoutes = {
  drawer: <Drawer.Screen name="Alerts" component={AlertsScreen} />,
  stack: null,
};
