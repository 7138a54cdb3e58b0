import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { DrawerParams, StackParams } from './routeParams';

export const Stack = createNativeStackNavigator<StackParams>();
export const Drawer = createDrawerNavigator<DrawerParams>();

/** Not a native modal: on iOS that would cover the sheets, dialogs and toasts. */
export const FORM_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
