import * as v from 'valibot';
import {
  CredentialsSchema,
  PasswordChangeSchema,
  PreferencesSchema,
  PushRegistrationSchema,
  UserSchema,
} from '../models';
import { defineRoute } from './defineRoute';

const PreferencesResponseSchema = v.object({ preferences: PreferencesSchema });

export const accountRoutes = {
  signIn: defineRoute({
    method: 'POST',
    path: '/v1/sessions',
    summary: 'Sign in',
    access: 'public',
    body: CredentialsSchema,
    response: v.object({ token: v.string(), user: UserSchema }),
  }),
  getSession: defineRoute({
    method: 'GET',
    path: '/v1/sessions/current',
    summary: 'Read the signed-in user',
    access: 'user',
    allowsOneTimePassword: true,
    response: v.object({ user: UserSchema }),
  }),
  signOut: defineRoute({
    method: 'DELETE',
    path: '/v1/sessions/current',
    summary: 'End the session and its push registration',
    access: 'user',
    allowsOneTimePassword: true,
  }),
  changePassword: defineRoute({
    method: 'PUT',
    path: '/v1/password',
    summary: "Change the password and end the user's other sessions",
    access: 'user',
    allowsOneTimePassword: true,
    body: PasswordChangeSchema,
  }),
  getPreferences: defineRoute({
    method: 'GET',
    path: '/v1/preferences',
    summary: 'Read the preferences',
    access: 'user',
    response: PreferencesResponseSchema,
  }),
  updatePreferences: defineRoute({
    method: 'PUT',
    path: '/v1/preferences',
    summary: 'Change the given preferences',
    access: 'user',
    body: v.partial(PreferencesSchema),
    response: PreferencesResponseSchema,
  }),
  registerPushToken: defineRoute({
    method: 'PUT',
    path: '/v1/push-token',
    summary: "Register this session's phone for pushes",
    access: 'user',
    body: PushRegistrationSchema,
    response: v.object({
      /** The bearer credential of `/v1/push`, shown once. Null for iOS. */
      credential: v.nullable(v.string()),
      /** False for iOS while the server has no APNs key. */
      deliverable: v.boolean(),
    }),
  }),
  deregisterPushToken: defineRoute({
    method: 'DELETE',
    path: '/v1/push-token',
    summary: "Stop pushes to this session's phone",
    access: 'user',
  }),
  sendTestNotification: defineRoute({
    method: 'POST',
    path: '/v1/test-notifications',
    summary: "Push a test notification to this session's phone",
    access: 'user',
  }),
};
