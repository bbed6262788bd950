import type { LiveServerFrame } from '@headland/contract';
import type { DataStores } from '../dataStores';

/** Passes a frame of the live socket to the stores that it concerns. */
export const applyLiveFrame = (stores: DataStores, frame: LiveServerFrame): void => {
  switch (frame.type) {
    case 'ready':
      stores.clock.getState().setServerTime(frame.serverTime);
      stores.connection.setState({ isLive: true });
      stores.chatOutbox.getState().resendPending();
      break;
    case 'pong':
      stores.clock.getState().setServerTime(frame.serverTime);
      break;
    case 'position.update':
      stores.fleet.getState().applyUpdates(frame.positions);
      stores.details.getState().extendTracks(frame.positions);
      break;
    case 'vessel.update':
      stores.fleet.getState().applyUpdates(frame.vessels);
      stores.details.getState().markChanged(frame.vessels);
      break;
    case 'alert.new':
    case 'alert.update':
      stores.notifications.handleAlert(frame.alert, frame.type === 'alert.new');
      stores.alerts.getState().applyAlert(frame.alert, frame.type === 'alert.new');
      break;
    case 'chat.message':
      stores.notifications.handleMessage(frame.message);
      stores.chat.getState().applyMessage(frame.message);
      break;
    case 'chat.accepted':
    case 'chat.delivered':
      stores.chat.getState().applyMessage(frame.message);
      break;
    case 'chat.rejected':
      stores.chatOutbox.getState().markFailed(frame.clientId, frame.code);
      break;
    case 'fleet.changed':
      break;
  }
};
