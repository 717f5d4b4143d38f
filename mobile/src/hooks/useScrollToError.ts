import { useEffect, useRef, type RefObject } from 'react';
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** Returns a `scrollViewRef` that scrolls to the top, where a form renders `error`, on each new error. */
export function useScrollToError(error: unknown): RefObject<KeyboardAwareScrollViewRef | null> {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (!error) return;
    void KeyboardController.dismiss().then(() =>
      scrollViewRef.current?.scrollTo({ y: 0, animated: false }),
    );
  }, [error]);
  return scrollViewRef;
}
