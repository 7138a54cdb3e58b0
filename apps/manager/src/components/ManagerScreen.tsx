import { BackButton, Screen, ScreenHeader } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useIsOffline } from '../hooks/useConnection';
import { MenuButton } from './MenuButton';
import { OfflineBanner } from './OfflineBanner';

interface ManagerScreenProps {
  title: string;
  /** `menu` for a drawer entry, `back` for a pushed screen, `close` for a form. */
  navigationButton: 'menu' | 'back' | 'close';
  actions?: ReactNode;
  /** Tabs or a search field under the title. */
  headerContent?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every signed-in screen: header, offline banner and optional footer. */
export function ManagerScreen({
  title,
  navigationButton,
  actions,
  headerContent,
  footer,
  children,
}: ManagerScreenProps): ReactNode {
  const isOffline = useIsOffline();
  const leading =
    navigationButton === 'menu' ? <MenuButton /> : <BackButton variant={navigationButton} />;
  return (
    <Screen
      header={
        <ScreenHeader title={title} leading={leading} actions={actions}>
          {headerContent}
        </ScreenHeader>
      }
      banner={isOffline && <OfflineBanner />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
