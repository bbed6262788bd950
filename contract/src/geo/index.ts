export * from './angles';
export * from './format';
export * from './greatCircle';
export * from './nearestLeg';
export * from './rhumbLine';
export * from './routeLegs';
export * from './track';
export * from './units';
