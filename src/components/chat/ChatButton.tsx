import MessageSquare from 'lucide-react-native/icons/message-square';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, CountDot } from '../common';

interface ChatButtonProps {
  unreadCount: number;
  isDisabled: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export const ChatButton = ({ unreadCount, isDisabled, onPress, style }: ChatButtonProps) => (
  <View style={style}>
    <Button
      variant="outline"
      icon={MessageSquare}
      label="Chat"
      accessibilityLabel={unreadCount > 0 ? `Chat, ${unreadCount} unread` : 'Chat'}
      isDisabled={isDisabled}
      onPress={onPress}
    />
    <CountDot value={unreadCount} fill="secondary" />
  </View>
);
