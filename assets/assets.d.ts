// Metro resolves each of these imports to an asset id.
declare module "*.glb" {
  const assetId: number;
  export default assetId;
}
declare module "*.png" {
  const assetId: number;
  export default assetId;
}
declare module "*.webp" {
  const assetId: number;
  export default assetId;
}
declare module "*.ttf" {
  const assetId: number;
  export default assetId;
}
