import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../../styles';
import { AppText } from '../AppText';
import type { ChoiceGroupProps } from '../FilterChips';
import { Touchable } from '../Touchable';

/** Tabs within a screen. The bar scrolls when large text makes it wider than the screen. */
export const SegmentBar = <Value,>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>) => (
  <View style={styles.bar}>
    <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.segments}>
      <View role="tablist" aria-label={label} style={styles.segments}>
        {choices.map(choice => (
          <Touchable
            key={choice.label}
            role="tab"
            aria-selected={choice.value === value}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, choice.value === value && styles.selected]}
          >
            <AppText variant="label" color={choice.value === value ? 'primary' : 'muted'}>
              {choice.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  </View>
);

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  scroller: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  segments: { flexGrow: 1, flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 3,
    paddingHorizontal: spacing.xs - 2,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.primary },
});
