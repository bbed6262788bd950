import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, layout, shadows, spacing } from '../../styles';

/** The strip of values under a map. It scrolls when large text would crowd the map out. */
export const MapPanel = ({ children }: PropsWithChildren) => (
  <View testID="map-panel" style={styles.panel}>
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[layout.column, styles.content]}
    >
      {children}
    </ScrollView>
  </View>
);

const styles = StyleSheet.create({
  panel: {
    ...shadows.sheet,
    maxHeight: '55%',
    backgroundColor: colors.page,
  },
  content: { gap: spacing.xs, paddingVertical: spacing.sm },
});
