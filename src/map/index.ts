export * from './icons/markerArt';
export * from './icons/markerParts';
export { MapCanvasContext, type MapCanvasComponent, type MapCanvasProps } from './mapCanvas';
export * from './mapTheme';
export type * from './scene';
export * from './SceneMap';
export type { MapFocus } from './useMapCamera';
export * from './viewport/findPressedPoint';
