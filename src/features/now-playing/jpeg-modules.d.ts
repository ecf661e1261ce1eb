/** Metro resolves an image import to an asset ID. */
declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}
