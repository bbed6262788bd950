export type * from './screenParams';
