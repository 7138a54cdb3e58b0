import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Portal } from 'react-native-paper';
import { Column } from '../layout/Flex';

const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Renders sheets above its children, and hides the children from screen readers meanwhile. Paper's
 * `accessibilityViewIsModal` is for iOS only and hides only siblings, of which a portal has none.
 */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const hasOpenSheet = openSheetCount > 0;
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <Portal.Host>
        <Column
          grow
          collapsable={false}
          accessibilityElementsHidden={hasOpenSheet}
          importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </Column>
      </Portal.Host>
    </OpenSheetCountContext>
  );
}

export function useSheetRegistration(isOpen: boolean): void {
  const setOpenSheetCount = use(OpenSheetCountContext);
  useEffect(() => {
    if (!isOpen || !setOpenSheetCount) return;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}
