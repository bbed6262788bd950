import {
  formatDirection,
  formatLatitude,
  formatLongitude,
  formatSpeed,
  type Position,
  type Preferences,
} from '@headland/contract';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../styles';
import { formatAge, formatDateTime } from '../../utils/time';
import { AppText, Card, ReadoutCard } from '../common';
import { CompassDial } from './CompassDial';

const DIAL_SIZE = 148;

interface GaugeProps {
  label: string;
  value: string;
  color: ColorName;
}

const Gauge = ({ label, value, color }: GaugeProps) => (
  <View accessible>
    <AppText variant="caption" color="muted">
      {label}
    </AppText>
    <AppText variant="title" color={color}>
      {value}
    </AppText>
  </View>
);

interface ConningDisplayProps {
  position: Position;
  nowMs: number;
  preferences: Preferences;
}

export const ConningDisplay = ({ position, nowMs, preferences }: ConningDisplayProps) => (
  <View style={styles.display}>
    <Card style={styles.instruments}>
      <CompassDial headingDeg={position.headingDeg} cogDeg={position.cogDeg} size={DIAL_SIZE} />
      <View style={styles.gauges}>
        <Gauge label="Heading" value={formatDirection(position.headingDeg)} color="primary" />
        <Gauge label="COG" value={formatDirection(position.cogDeg)} color="warningDark" />
        <Gauge label="SOG" value={formatSpeed(position.sogKn, preferences.speedUnit)} color="ink" />
      </View>
    </Card>
    <ReadoutCard
      readouts={{
        Latitude: formatLatitude(position.lat),
        Longitude: formatLongitude(position.lon),
        'Sample time': formatDateTime(position.at, preferences.timeMode),
        'Sample age': formatAge(position.at, nowMs),
      }}
    />
  </View>
);

const styles = StyleSheet.create({
  display: { gap: spacing.sm },
  instruments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.xs,
  },
  gauges: { gap: spacing.xxs },
});
