export * from './ColleagueScreen';
