import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, spacing, type ColorName } from '../../styles';
import { AppText } from '../common';

export type DeliveryState = 'pending' | 'sent' | 'delivered' | 'failed';

const DELIVERY: Record<DeliveryState, { label: string; icon: LucideIcon; color: ColorName }> = {
  pending: { label: 'Pending', icon: Clock, color: 'muted' },
  sent: { label: 'Sent, not aboard yet', icon: Check, color: 'warningDark' },
  delivered: { label: 'Delivered', icon: CheckCheck, color: 'success' },
  failed: { label: 'Failed', icon: CircleAlert, color: 'error' },
};

const DeliveryMark = ({ state }: { state: DeliveryState }) => {
  const { label, icon: Icon, color } = DELIVERY[state];
  return (
    <View style={styles.delivery}>
      <Icon size={14} color={colors[color]} />
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
};

interface MessageBubbleProps {
  author: 'self' | 'colleague' | 'ship';
  authorName: string;
  body: string;
  time: string;
  /** Absent for a message from the ship. */
  deliveryState?: DeliveryState;
  children?: ReactNode;
}

/** The ship's messages stand at the left and the shore's at the right. */
export const MessageBubble = ({
  author,
  authorName,
  body,
  time,
  deliveryState,
  children,
}: MessageBubbleProps) => (
  <View style={[styles.message, author !== 'ship' && styles.fromShore]}>
    <AppText variant="captionStrong" color="muted" numberOfLines={1}>
      {authorName}
    </AppText>
    <View style={[styles.bubble, styles[author]]}>
      <AppText selectable variant="bodyLarge" color={author === 'self' ? 'inverse' : 'ink'}>
        {body}
      </AppText>
    </View>
    <View style={[layout.wrappingRow, styles.footer]}>
      <AppText variant="caption" color="muted">
        {time}
      </AppText>
      {deliveryState && <DeliveryMark state={deliveryState} />}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: spacing.xxs, paddingVertical: spacing.xs },
  fromShore: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
  },
  self: { borderTopRightRadius: radii.sm, backgroundColor: colors.primary },
  colleague: { borderTopRightRadius: radii.sm, backgroundColor: colors.primaryTint },
  ship: { borderTopLeftRadius: radii.sm, backgroundColor: colors.divider },
  footer: { justifyContent: 'flex-end', rowGap: 0 },
  delivery: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
