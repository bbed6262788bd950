import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onBack` while the component is mounted and in view. */
export const useBackButton = (onBack: () => void): void => {
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
};
