import { useStore } from 'zustand';
import { Composer } from '../../components/chat/Composer';
import { HeaderBand } from '../../components/common';
import { useVessel } from '../../hooks/useFleet';
import { useNowSelector } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { getChatBlockReason } from '../../utils/chatAvailability';
import { formatLastData } from '../../utils/freshness';
import { MissingVessel } from '../shared/MissingVessel';
import { MessageList } from './MessageList';

export const ChatScreen = ({ navigation, route }: ScreenProps<'Chat'>) => {
  const { vesselId } = route.params;
  const { chatOutbox, connection } = useStores();
  const { setDraft, sendDraft } = chatOutbox.getState();
  const draft = useStore(chatOutbox, state => state.drafts[vesselId] ?? '');
  const { isOffline, isLive } = useStore(connection);
  const vessel = useVessel(vesselId);
  const lastData = useNowSelector(nowMs => formatLastData(vessel?.lastReceivedAt ?? null, nowMs));
  const goBack = () => navigation.goBack();

  if (!vessel) {
    return <MissingVessel title="Emergency Chat" onBack={goBack} />;
  }

  return (
    <>
      <HeaderBand title={vessel.name} subtitle={`Emergency Chat · ${lastData}`} onBack={goBack} />
      <MessageList vesselId={vesselId} vesselName={vessel.name} />
      <Composer
        draft={draft}
        blockReason={getChatBlockReason({ chatCapable: vessel.chatCapable, isOffline, isLive })}
        onChange={text => setDraft(vesselId, text)}
        onSend={() => sendDraft(vesselId)}
      />
    </>
  );
};
