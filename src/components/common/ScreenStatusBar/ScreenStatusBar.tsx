import { useIsFocused } from '@react-navigation/native';
import { StatusBar, type StatusBarStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenStatusBarProps {
  barStyle: StatusBarStyle;
}

/** Styles the status bar while the screen is focused and no banner lies between the two. */
export const ScreenStatusBar = ({ barStyle }: ScreenStatusBarProps) => {
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  return isFocused && top > 0 ? <StatusBar barStyle={barStyle} /> : null;
};
