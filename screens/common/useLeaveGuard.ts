import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';

export interface LeaveGuard {
  /** A navigation is blocked until `confirmLeave` or `cancelLeave`. */
  needsConfirmation: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Lets the next navigation through, as after a save. */
  allowLeave(): void;
}

/** Intercepts the close button, the back button and the back gesture while `isDirty`. */
export function useLeaveGuard(isDirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty, ({data}) => {
    if (isAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  return {
    needsConfirmation: blockedAction !== null,
    confirmLeave() {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    cancelLeave: () => setBlockedAction(null),
    allowLeave() {
      isAllowed.current = true;
    },
  };
}
