import { useState } from 'react';
import { ChatButton } from '../../components/chat/ChatButton';
import { AppText, HeaderBand, SegmentBar, type Choice } from '../../components/common';
import { useVessel } from '../../hooks/useFleet';
import { useNowSelector } from '../../hooks/useNow';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import type { ScreenProps } from '../../navigation/routes';
import { NO_CHAT_UNIT_REASON } from '../../utils/chatAvailability';
import { formatLastData } from '../../utils/freshness';
import { FilteredAlertList } from '../shared/FilteredAlertList';
import { MissingVessel } from '../shared/MissingVessel';
import { ConningSegment } from './ConningSegment';
import { TrackSegment } from './TrackSegment';
import { WeatherSegment } from './WeatherSegment';

type Segment = 'conning' | 'track' | 'weather' | 'alerts';

const SEGMENTS: Choice<Segment>[] = [
  { value: 'conning', label: 'Conning' },
  { value: 'track', label: 'Track/AIS/Voyage' },
  { value: 'weather', label: 'Weather' },
  { value: 'alerts', label: 'Alerts' },
];

export const ShipDetailScreen = ({ navigation, route }: ScreenProps<'ShipDetail'>) => {
  const { vesselId } = route.params;
  const [segment, setSegment] = useState<Segment>('conning');
  const vessel = useVessel(vesselId);
  const unreadCount = useUnreadCount(vesselId);
  const lastData = useNowSelector(nowMs => formatLastData(vessel?.lastReceivedAt ?? null, nowMs));
  const goBack = () => navigation.goBack();

  if (!vessel) {
    return <MissingVessel title="Ship Detail" onBack={goBack} />;
  }

  return (
    <>
      <HeaderBand
        title={vessel.name}
        subtitle={lastData}
        onBack={goBack}
        action={
          <ChatButton
            unreadCount={unreadCount}
            isDisabled={!vessel.chatCapable}
            onPress={() => navigation.navigate('Chat', { vesselId }, { pop: true })}
          />
        }
      >
        {!vessel.chatCapable && (
          <AppText variant="caption" color="inverse" align="right">
            {NO_CHAT_UNIT_REASON}
          </AppText>
        )}
      </HeaderBand>
      <SegmentBar label="Ship Detail" choices={SEGMENTS} value={segment} onChange={setSegment} />
      {segment === 'conning' && <ConningSegment vessel={vessel} />}
      {segment === 'track' && <TrackSegment vesselId={vesselId} />}
      {segment === 'weather' && <WeatherSegment vesselId={vesselId} />}
      {segment === 'alerts' && <FilteredAlertList vesselId={vesselId} />}
    </>
  );
};
