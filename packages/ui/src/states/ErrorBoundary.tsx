import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: Error) => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation('common');
  return (
    <Screen variant="plain">
      <EmptyState
        icon={TriangleAlert}
        tone="missed"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), icon: RefreshCw, onPress: onRestart }}
      />
    </Screen>
  );
}

/** Replaces a crashed tree with a screen whose button mounts the tree again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
