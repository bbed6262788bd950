export * from './MembershipScreen';
