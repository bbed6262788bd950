import { formatAlertEventTitle, type AlertEvent, type TimeMode } from '@headland/contract';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, sizes, spacing } from '../../styles';
import { formatDateTime } from '../../utils/time';
import { AppText, Button, RowCard } from '../common';

const EVENT_ICONS: Record<AlertEvent['kind'], LucideIcon> = {
  raised: TriangleAlert,
  received: RadioTower,
  repeated: Repeat,
  notified: BellRing,
  acknowledged: UserCheck,
  note: NotebookPen,
  cleared: CircleCheck,
};

/** An alert that stays open for days gathers hundreds of repeats and reminders. */
const ROUTINE_EVENTS_PER_PAGE = 30;

interface AlertTimelineProps {
  events: readonly AlertEvent[];
  timeMode: TimeMode;
}

export const AlertTimeline = ({ events, timeMode }: AlertTimelineProps) => {
  const [routineLimit, setRoutineLimit] = useState(ROUTINE_EVENTS_PER_PAGE);
  const hiddenEvents = new Set(
    events.filter(({ kind }) => kind === 'repeated' || kind === 'notified').slice(routineLimit),
  );

  return (
    <RowCard>
      {events
        .filter(event => !hiddenEvents.has(event))
        .map(event => {
          const Icon = EVENT_ICONS[event.kind];
          return (
            <View key={event.id} accessible style={styles.event}>
              <Icon size={sizes.smallIcon} color={colors.primary} />
              <View style={layout.fill}>
                <AppText variant="label">{formatAlertEventTitle(event)}</AppText>
                {Boolean(event.text) && <AppText selectable>{event.text}</AppText>}
                <AppText variant="caption" color="muted">
                  {formatDateTime(event.at, timeMode)}
                </AppText>
              </View>
            </View>
          );
        })}
      {hiddenEvents.size > 0 && (
        <Button
          variant="text"
          label={`Show more repeats and reminders (${hiddenEvents.size})`}
          onPress={() => setRoutineLimit(routineLimit + ROUTINE_EVENTS_PER_PAGE)}
        />
      )}
    </RowCard>
  );
};

const styles = StyleSheet.create({
  event: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
