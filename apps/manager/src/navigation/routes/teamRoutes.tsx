import { MemberDetailScreen } from '../../screens/team/MemberDetailScreen';
import { MemberFormScreen } from '../../screens/team/MemberFormScreen';
import { TeamScreen } from '../../screens/team/TeamScreen';
import { Drawer, FORM_OPTIONS, Stack } from '../navigators';

export const teamRoutes = {
  drawer: <Drawer.Screen name="Team" component={TeamScreen} />,
  stack: (
    <>
      <Stack.Screen name="MemberForm" component={MemberFormScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
    </>
  ),
};
