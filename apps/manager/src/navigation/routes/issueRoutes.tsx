import { IssueDetailScreen } from '../../screens/issues/IssueDetailScreen';
import { IssuesScreen } from '../../screens/issues/IssuesScreen';
import { PhotoViewerScreen } from '../../screens/issues/viewer/PhotoViewerScreen';
import { ZoneIssuesScreen } from '../../screens/issues/ZoneIssuesScreen';
import { MemberScansScreen } from '../../screens/log/MemberScansScreen';
import { Drawer, Stack } from '../navigators';

export const issueRoutes = {
  drawer: <Drawer.Screen name="Issues" component={IssuesScreen} />,
  stack: (
    <>
      <Stack.Screen name="ZoneIssues" component={ZoneIssuesScreen} />
      <Stack.Screen name="IssueDetail" component={IssueDetailScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        // The iOS back gesture would take the swipe to the previous photo.
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="MemberScans" component={MemberScansScreen} />
    </>
  ),
};
