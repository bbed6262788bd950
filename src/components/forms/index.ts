export * from './ChoiceField';
export * from './DiscardGuard';
export * from './FormBody';
export * from './SecretCard';
export * from './TextField';
