import { DEFAULT_PREFERENCES, type User } from '@headland/contract';
import { TEST_PASSWORD } from '../../fixtures';
import { buildApiError, buildSessionToken, getUserByEmail } from './queries';
import type { RouteHandlers } from './routeHandler';
import type { ServerData } from './serverData';

const getPassword = (data: ServerData, user: User): string =>
  data.passwords[user.id] ?? TEST_PASSWORD;

const buildPreferencesResponse = (data: ServerData) => ({
  preferences: { ...DEFAULT_PREFERENCES, ...data.preferences },
});

export const accountHandlers = {
  signIn: ({ body }, { data }) => {
    const user = getUserByEmail(data, body.email);
    if (body.password !== getPassword(data, user)) {
      throw buildApiError('invalidCredentials');
    }
    if (user.accountStatus !== 'active') {
      throw buildApiError(user.accountStatus);
    }
    return { token: buildSessionToken(user), user };
  },
  getSession: (_, { getCaller }) => ({ user: getCaller() }),
  signOut: () => {},
  changePassword: ({ body }, { data, getCaller }) => {
    const user = getCaller();
    if (body.currentPassword !== getPassword(data, user)) {
      throw buildApiError('wrongPassword');
    }
    data.passwords[user.id] = body.newPassword;
    user.mustChangePassword = false;
  },
  getPreferences: (_, { data }) => buildPreferencesResponse(data),
  updatePreferences: ({ body }, { data }) => {
    data.preferences = { ...data.preferences, ...body };
    return buildPreferencesResponse(data);
  },
  registerPushToken: ({ body }, { getCaller }) => ({
    credential: body.platform === 'android' ? `push-credential-${getCaller().id}` : null,
    deliverable: true,
  }),
  deregisterPushToken: () => {},
  sendTestNotification: (_, { sendPush }) =>
    sendPush({
      id: 'test',
      channel: 'emergency',
      title: 'Test notification',
      body: 'Notifications reach this phone.',
      target: { kind: 'test' },
    }),
} satisfies Partial<RouteHandlers>;
