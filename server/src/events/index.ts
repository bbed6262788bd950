export * from './eventBus';
export * from './eventListener';
export type * from './serverEvent';
