import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android has no event before the keyboard moves.
const PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

export const useIsKeyboardOpen = (): boolean => {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${PHASE}Show`, () => setIsOpen(true)),
      Keyboard.addListener(`keyboard${PHASE}Hide`, () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isOpen;
};
