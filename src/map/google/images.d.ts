declare module '*.png' {
  /** Metro's id of a bundled image. */
  const assetId: number;
  export default assetId;
}
