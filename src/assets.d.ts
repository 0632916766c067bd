// Metro turns the import of a bundled file into its ID in the asset registry.
declare module '*.archimate' {
  const asset: number;
  export default asset;
}

declare module '*.png' {
  const asset: number;
  export default asset;
}
