import { NavigationContainer } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { SheetHost } from './overlays/SheetHost';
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
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}
