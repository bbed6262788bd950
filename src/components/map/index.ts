export * from './AlertLocationMap';
export * from './FixDetails';
export * from './MapButton';
export * from './MapLegendButton';
export * from './MapPanel';
export * from './MapPill';
export * from './ReadoutColumns';
export * from './SelectionHeader';
