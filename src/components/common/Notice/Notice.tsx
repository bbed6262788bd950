import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, layout, radii, sizes, spacing } from '../../../styles';
import { AppText } from '../AppText';
import { Button } from '../Button';

const TONES = {
  info: { borderLeftColor: colors.primary, backgroundColor: colors.primaryTint },
  success: { borderLeftColor: colors.success, backgroundColor: colors.successTint },
  warning: { borderLeftColor: colors.warning, backgroundColor: colors.warningTint },
  error: { borderLeftColor: colors.error, backgroundColor: colors.errorTint },
};

export interface NoticeProps {
  tone: keyof typeof TONES;
  /** Null shows nothing. */
  message: string | null;
  detail?: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export const Notice = ({ tone, message, detail, action, style }: NoticeProps) =>
  message === null ? null : (
    <View style={[layout.wrappingRow, styles.notice, TONES[tone], style]}>
      <View
        accessible
        role={tone === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.text}
      >
        <AppText variant="label">{message}</AppText>
        {detail !== undefined && <AppText>{detail}</AppText>}
      </View>
      {action && <Button variant="outline" label={action.label} onPress={action.onPress} />}
    </View>
  );

const styles = StyleSheet.create({
  notice: { padding: spacing.sm, borderRadius: radii.sm, borderLeftWidth: sizes.stripe },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
});
