import { NavigationContainer } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useAppTheme } from './theme/useAppTheme';

type NavigationRootProps<ParamList extends object> = ComponentProps<
  typeof NavigationContainer<ParamList>
>;

/** A themed navigation container. Sheets render inside it, and so see the app's providers. */
export function NavigationRoot<ParamList extends object>({
  children,
  ...containerProps
}: NavigationRootProps<ParamList>): ReactNode {
  return (
    <NavigationContainer<ParamList> theme={useAppTheme().navigation} {...containerProps}>
      <Portal.Host>{children}</Portal.Host>
    </NavigationContainer>
  );
}
