export * from './FooterBar';
