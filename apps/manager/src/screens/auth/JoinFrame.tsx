import { IconButton } from '@tidystamp/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthFormScreen } from './AuthFormScreen';

interface JoinFrameProps {
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function JoinFrame({ onClose, ...contentProps }: JoinFrameProps): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  return (
    <AuthFormScreen
      title={t('auth.join.title')}
      leading={<IconButton icon={X} label={t('common:actions.close')} onPress={onClose} />}
      {...contentProps}
    />
  );
}
