import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialog } from '../components/contexts/DialogContext';

const QUESTION = {
  title: 'Discard your changes?',
  message: 'What you changed here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Asks before a screen with unsaved work is left. Gives a function to call once the work is saved, before leaving. */
export function useUnsavedWarning(hasUnsavedWork) {
  const navigation = useNavigation();
  const dialog = useDialog();
  const saved = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (saved.current || (await dialog.confirm(QUESTION))) navigation.dispatch(data.action);
  });

  return function markSaved() {
    saved.current = true;
  };
}
