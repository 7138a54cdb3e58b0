import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../overlays/ConfirmProvider';

let editedFormCount = 0;

/** For code that unmounts a whole navigator, which `useDiscardGuard` cannot intercept. */
export function hasEditedForm(): boolean {
  return editedFormCount > 0;
}

/** Returns a function that asks whether to discard the edits, and resolves to the answer. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation('common');
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

interface DiscardGuard {
  /** Call it after a successful save, before navigating away. */
  disableGuard: () => void;
  /** Goes back without a question, unless the user has already left the form. */
  closeForm: () => void;
}

/** Asks before the screen is left with edits: by its button, Android back or an iOS swipe. */
export function useDiscardGuard(hasUnsavedEdits: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isDisabled = useRef(false);

  useEffect(() => {
    if (!hasUnsavedEdits) return undefined;
    editedFormCount += 1;
    return () => {
      editedFormCount -= 1;
    };
  }, [hasUnsavedEdits]);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (!isDisabled.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  function disableGuard(): void {
    isDisabled.current = true;
  }

  function closeForm(): void {
    disableGuard();
    if (navigation.isFocused()) navigation.goBack();
  }

  return { disableGuard, closeForm };
}
