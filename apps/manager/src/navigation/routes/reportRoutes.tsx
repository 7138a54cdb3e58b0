import { PrintLabelsScreen } from '../../screens/labels/PrintLabelsScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import { Drawer, Stack } from '../navigators';

export const reportRoutes = {
  drawer: <Drawer.Screen name="Reports" component={ReportsScreen} />,
  stack: <Stack.Screen name="PrintLabels" component={PrintLabelsScreen} />,
};
