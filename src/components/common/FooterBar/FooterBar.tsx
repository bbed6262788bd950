import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, spacing } from '../../../styles';

interface FooterBarProps {
  children: ReactNode;
}

/** Keeps a screen's main action within reach of the thumb, below the scrolling content. */
export const FooterBar = ({ children }: FooterBarProps) => (
  <View style={styles.bar}>
    <View style={[layout.column, styles.content]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.page },
  content: { gap: spacing.xs, paddingVertical: spacing.xs },
});
