export * from './AddVesselScreen';
export * from './EditVesselScreen';
