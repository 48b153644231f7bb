// Metro turns an imported asset into an id that expo-image and expo-asset resolve.
declare module '*.svg' {
  const assetId: number;
  export default assetId;
}

declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}
