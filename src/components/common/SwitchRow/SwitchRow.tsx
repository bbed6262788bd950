import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../styles';
import { MenuRow } from '../MenuRow';

interface SwitchRowProps {
  label: string;
  status?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. Its thumb carries a tick, so that colour is not the only sign. */
export const SwitchRow = ({ label, status, value, onChange }: SwitchRowProps) => (
  <MenuRow
    role="switch"
    aria-label={label}
    aria-checked={value}
    accessibilityHint={status}
    label={label}
    status={status}
    onPress={() => onChange(!value)}
    trailing={
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb}>
          {value && <Check size={14} strokeWidth={3} color={colors.primary} />}
        </View>
      </View>
    }
  />
);

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.round, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
});
