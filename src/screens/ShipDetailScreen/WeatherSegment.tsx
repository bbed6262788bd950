import CloudSun from 'lucide-react-native/icons/cloud-sun';
import { PendingState, ScrollPage, Section, StateMessage } from '../../components/common';
import { TrendGraph } from '../../components/weather/TrendGraph';
import { WeatherTiles } from '../../components/weather/WeatherTiles';
import { usePreferences } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useWeather } from '../../hooks/useVesselDetails';
import { formatAge, formatDateTime } from '../../utils/time';

interface WeatherSegmentProps {
  vesselId: string;
}

export const WeatherSegment = ({ vesselId }: WeatherSegmentProps) => {
  const { data, error, retry } = useWeather(vesselId);
  const preferences = usePreferences();
  const nowMs = useNow();

  if (!data) {
    return <PendingState subject="the weather" error={error} onRetry={retry} />;
  }
  const latest = data.samples.at(-1);
  if (!latest) {
    return (
      <StateMessage
        icon={CloudSun}
        message="No weather yet"
        hint="It appears when the vessel reports wind, waves or current."
      />
    );
  }

  return (
    <ScrollPage>
      <Section
        title="At the vessel"
        caption={`${formatDateTime(latest.at, preferences.timeMode)} · ${formatAge(latest.at, nowMs)}`}
      >
        <WeatherTiles sample={latest} speedUnit={preferences.speedUnit} />
      </Section>
      <Section title="24 h trend">
        <TrendGraph
          samples={data.samples}
          endMs={Date.parse(latest.at)}
          preferences={preferences}
        />
      </Section>
    </ScrollPage>
  );
};
