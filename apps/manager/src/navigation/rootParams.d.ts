import type { StackParams } from './routeParams';

// Types the result of useNavigation().
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
