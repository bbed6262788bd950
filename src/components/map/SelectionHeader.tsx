import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../styles';
import { AppText, IconButton } from '../common';

interface SelectionHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** Names what is selected on a map, opposite a button that deselects it. */
export const SelectionHeader = ({ title, subtitle, onClose }: SelectionHeaderProps) => (
  <View style={[layout.row, styles.header]}>
    <View style={layout.fill}>
      <AppText role="heading" aria-live="polite" variant="heading" numberOfLines={2}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
      )}
    </View>
    <IconButton icon={X} label="Close" onPress={onClose} />
  </View>
);

const styles = StyleSheet.create({
  header: { marginRight: -spacing.sm },
});
