import type { Alert } from '@headland/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import { StyleSheet, View } from 'react-native';
import { colors, layout, sizes, spacing } from '../../styles';
import { AppText, Touchable } from '../common';

interface EmergencyStripProps {
  alert: Alert;
  /** How many more emergencies are open. */
  otherCount: number;
  onPress: () => void;
}

export const EmergencyStrip = ({ alert, otherCount, onPress }: EmergencyStripProps) => (
  <Touchable
    aria-label={
      `Open emergency: ${alert.vesselName}. ${alert.text}` +
      (otherCount > 0 ? `. ${otherCount} more` : '')
    }
    aria-live="assertive"
    onPress={onPress}
    style={[layout.row, styles.strip]}
  >
    <Siren size={sizes.icon} color={colors.inverse} />
    <View style={styles.text}>
      <AppText variant="label" color="inverse" numberOfLines={1}>
        Emergency: {alert.vesselName}
      </AppText>
      <AppText variant="caption" color="inverse" numberOfLines={1}>
        {alert.text}
      </AppText>
    </View>
    {otherCount > 0 && (
      <AppText variant="label" color="inverse">
        +{otherCount}
      </AppText>
    )}
    <ChevronRight size={sizes.smallIcon} color={colors.inverse} />
  </Touchable>
);

const styles = StyleSheet.create({
  strip: { paddingVertical: 6, paddingHorizontal: spacing.md, backgroundColor: colors.error },
  text: { flex: 1, marginLeft: spacing.xxs },
});
