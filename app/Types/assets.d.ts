declare module '*.pmtiles' {
  /** What Metro makes of an asset: a registry number on a phone, and an address on the web. */
  const asset: number;
  export default asset;
}

declare module '*.ttf' {
  const file: number | string;
  export default file;
}
