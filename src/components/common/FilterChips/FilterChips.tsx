import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../styles';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceGroupProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export const FilterChips = <Value,>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {choices.map(choice => {
      const isSelected = choice.value === value;
      return (
        <Touchable
          key={String(choice.value)}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(choice.value)}
          style={[styles.chip, isSelected && styles.selected]}
        >
          <AppText variant="captionStrong" color={isSelected ? 'inverse' : 'ink'}>
            {choice.label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs, minWidth: 136 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
