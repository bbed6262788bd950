import { Notice } from './components/Notice';
import { useBridgeState } from './hooks/useBridgeState';
import { useMessageChime } from './hooks/useMessageChime';
import { AlertsSection } from './sections/AlertsSection';
import { ChatSection } from './sections/ChatSection';
import { EmergencySection } from './sections/EmergencySection';
import { HeaderBand } from './sections/HeaderBand';
import { LinkSection } from './sections/LinkSection';
import { PasscodeScreen } from './sections/PasscodeScreen';
import { SeaStateSection } from './sections/SeaStateSection';
import { SensorsSection } from './sections/SensorsSection';
import { StatusStrips } from './sections/StatusStrips';
import { VoyageSection } from './sections/VoyageSection';

export const BridgePage = () => {
  const { status, state, messages, restartPolling } = useBridgeState();
  const unreadCount = messages.filter(message => message.isUnread).length;
  const { isSoundBlocked, testSound } = useMessageChime(unreadCount);

  if (status === 'locked') {
    return <PasscodeScreen onUnlock={restartPolling} />;
  }
  const emergencies = state?.alerts.filter(alert => alert.type === 'emergency') ?? [];
  return (
    <>
      <HeaderBand state={status === 'live' ? state : null} />
      <StatusStrips
        emergencies={emergencies}
        discards={state?.link.discards ?? []}
        unreadCount={unreadCount}
        isUnreachable={status === 'unreachable'}
      />
      <main>
        {status === 'loading' && <p class="muted">Reading the gateway…</p>}
        {state && isSoundBlocked && (
          <Notice tone="warning">
            <span>The browser keeps this page silent until you touch it.</span>
            <button type="button" class="outlined" onClick={testSound}>
              Turn sound on
            </button>
          </Notice>
        )}
        {state && (
          <div class="columns">
            <div class="column">
              <EmergencySection emergencies={emergencies} link={state.link} />
              <ChatSection messages={messages} onTestSound={testSound} />
            </div>
            <div class="column">
              <VoyageSection voyage={state.voyage} />
              <SeaStateSection seaState={state.seaState} />
              <AlertsSection alerts={state.alerts.filter(alert => alert.type !== 'emergency')} />
            </div>
            <div class="column">
              <SensorsSection navigation={state.navigation} weather={state.weather} />
              <LinkSection link={state.link} inputs={state.inputs} />
            </div>
          </div>
        )}
      </main>
    </>
  );
};
