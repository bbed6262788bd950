import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { AppText, FilterChips, type ChoiceGroupProps } from '../common';

/** A form's choice of one value, with its label above. */
export const ChoiceField = <Value,>(props: ChoiceGroupProps<Value>) => (
  <View style={styles.field}>
    <AppText variant="label">{props.label}</AppText>
    <FilterChips {...props} />
  </View>
);

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
});
