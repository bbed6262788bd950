export * from './AddColleagueScreen';
