import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../overlays/ConfirmProvider';

interface DiscardGuard {
  /** Call it after a successful save, before navigating away. */
  disableGuard: () => void;
}

/** Asks before the screen is left with edits: by its button, Android back or an iOS swipe. */
export function useDiscardGuard(hasUnsavedEdits: boolean, onDiscard?: () => void): DiscardGuard {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (!isDisabled.current) {
      const isConfirmed = await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    disableGuard: () => {
      isDisabled.current = true;
    },
  };
}
