import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/fixtures';
import { createStandIns } from '../../dev/standIns';
import { createSessionStore } from '../../src/stores/session/sessionStore';
import { installFakeClock } from './time';

installFakeClock();

/** Runs the timers of the next `durationMs` and every pending promise. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Runs the app's stores, without screens, on the stand-ins, and signs in as the operator. */
export const startSession = async (data = {}, options = {}) => {
  const standIns = createStandIns({ data, ...options });
  let sessionStore;
  let stop = () => {};

  const phone = {
    ...standIns,
    getSession: () => sessionStore.getState(),
    getState: storeName => phone.getSession().stores[storeName].getState(),
    readStoredText: () => JSON.stringify([...standIns.storage.entries]),

    async restart() {
      stop();
      await advanceTime();
      sessionStore = createSessionStore(standIns.services);
      stop = phone.getSession().start();
      await advanceTime();
    },

    async signIn({ email } = TEST_LOGINS.operator) {
      await phone.getSession().signIn({ email, password: TEST_PASSWORD });
      await advanceTime();
    },

    async signOut() {
      await phone.getSession().signOut();
      await advanceTime();
    },

    async triggerReload() {
      standIns.socket.emitFrame({ type: 'fleet.changed' });
      await advanceTime();
    },

    async goOnline() {
      standIns.setOffline(false);
      await advanceTime();
    },
  };

  await phone.restart();
  await phone.signIn();
  await advanceTime(1000);
  return phone;
};
