import { StyleSheet, View } from 'react-native';
import { colors, layout, spacing } from '../../styles';
import { AppText } from '../common';

interface ThreadDividerProps {
  label: string;
  isHighlighted?: boolean;
}

export const ThreadDivider = ({ label, isHighlighted = false }: ThreadDividerProps) => {
  const rule = <View style={[styles.rule, isHighlighted && styles.highlighted]} />;
  return (
    <View style={[layout.row, styles.divider]}>
      {rule}
      <AppText variant="captionStrong" color={isHighlighted ? 'primary' : 'muted'}>
        {label}
      </AppText>
      {rule}
    </View>
  );
};

const styles = StyleSheet.create({
  divider: { paddingVertical: spacing.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  highlighted: { backgroundColor: colors.primary },
});
