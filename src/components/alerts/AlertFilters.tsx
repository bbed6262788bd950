import { AlertStatusSchema, type AlertType } from '@headland/contract';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { STATUS_LABELS } from '../../utils/alertLabels';
import type { AlertFilter } from '../../utils/alertList';
import { FilterChips, type Choice } from '../common';

const STATUS_CHOICES: Choice<AlertFilter['status']>[] = [
  { value: undefined, label: 'All' },
  ...AlertStatusSchema.options.map(value => ({ value, label: STATUS_LABELS[value] })),
];

const TYPE_CHOICES: Choice<AlertType | undefined>[] = [
  { value: undefined, label: 'Any' },
  { value: 'emergency', label: 'Emergency' },
  { value: 'crossTrack', label: 'Off route' },
  { value: 'bam', label: 'Bridge' },
  { value: 'silent', label: 'Silent' },
];

interface AlertFiltersProps {
  filter: AlertFilter;
  onChange: (filter: AlertFilter) => void;
}

export const AlertFilters = ({ filter, onChange }: AlertFiltersProps) => (
  <View style={styles.filters}>
    <FilterChips
      label="Status"
      choices={STATUS_CHOICES}
      value={filter.status}
      onChange={status => onChange({ ...filter, status })}
    />
    <FilterChips
      label="Type"
      choices={TYPE_CHOICES}
      value={filter.type}
      onChange={type => onChange({ ...filter, type })}
    />
  </View>
);

const styles = StyleSheet.create({
  filters: { gap: spacing.xs },
});
