import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * Asks before the screen closes with unsaved changes, by button, gesture or Android Back. Returns a
 * function that closes it without asking, to call after a save or a deletion.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const [isFinished, setIsFinished] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isFinished, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return () => setIsFinished(true);
}
