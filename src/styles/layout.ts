import { StyleSheet } from 'react-native';
import { sizes, spacing } from './spacing';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** The screen's content column, with its gutters. */
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  /** A row whose items move to the next line when large text leaves no room. */
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});
