import {
  formatDirection,
  formatLatitude,
  formatLongitude,
  formatSpeed,
  UNKNOWN_VALUE,
} from '@headland/contract';
import type { BridgeState } from '../../bridgeState';
import { Notice } from '../components/Notice';
import { Readouts } from '../components/Readouts';
import { Section } from '../components/Section';
import { formatFlow } from '../format';

export const SensorsSection = ({
  navigation,
  weather,
}: Pick<BridgeState, 'navigation' | 'weather'>) => {
  const { coordinates, sogKn, cogDeg, headingDeg } = navigation;
  return (
    <Section title="Sensors">
      {!coordinates && (
        <Notice tone="warning">No position. Check the GNSS receiver and the inputs below.</Notice>
      )}
      <Readouts
        rows={{
          Latitude: coordinates ? formatLatitude(coordinates.lat) : UNKNOWN_VALUE,
          Longitude: coordinates ? formatLongitude(coordinates.lon) : UNKNOWN_VALUE,
          'Speed over ground': formatSpeed(sogKn, 'kn'),
          'Course over ground': formatDirection(cogDeg),
          Heading: formatDirection(headingDeg),
          'True wind': formatFlow(weather.windKn, 'from', weather.windDirDeg),
          Current: formatFlow(weather.currentKn, 'setting', weather.currentDirDeg),
        }}
      />
    </Section>
  );
};
