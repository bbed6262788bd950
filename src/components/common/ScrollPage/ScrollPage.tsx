import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout, spacing } from '../../../styles';

interface ScrollPageProps {
  children: ReactNode;
}

/** The scrolling body of a screen. It takes focus, so that a keyboard can scroll it. */
export const ScrollPage = ({ children }: ScrollPageProps) => (
  <ScrollView
    tabIndex={0}
    style={layout.fill}
    contentContainerStyle={[layout.column, styles.content]}
    keyboardShouldPersistTaps="handled"
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
