export * from './ScreenStatusBar';
