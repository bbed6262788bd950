export * from './ChangePasswordScreen';
export * from './FirstPasswordScreen';
