import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Asks before a back button or gesture discards unsaved changes.
 * Render `<ConfirmDialog {...dialogProps} />`, and call `allowExit()` before navigating after a save.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isExitAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowExit() {
    isExitAllowed.current = true;
  }

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const dialogProps = {
    visible: blockedAction !== null,
    icon: 'pencil-off-outline',
    title: 'Discard your changes?',
    message: 'What you’ve entered hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
    onConfirm: discardChanges,
    onCancel: () => setBlockedAction(null),
  };

  return { dialogProps, allowExit };
}
