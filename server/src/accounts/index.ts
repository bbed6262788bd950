export { createAccountHandlers } from './accountRoutes';
export { findAccountRefusal, isAccountUsable } from './accountRules';
export { authenticateSession, checkSession } from './authentication';
export { pruneAttempts } from './passwordAttempts';
export { generateOneTimePassword, hashPassword } from './passwords';
export { getPreferences, isNotificationEnabled } from './preferenceQueries';
export { deleteSessionDevice, findSessions, type Session } from './sessionQueries';
export { replacePassword } from './signIn';
export { getUser, selectUsers } from './userQueries';
