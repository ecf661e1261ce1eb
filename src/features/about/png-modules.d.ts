/** Metro resolves an image import to an asset ID. */
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
