export * from './PeopleScreen';
