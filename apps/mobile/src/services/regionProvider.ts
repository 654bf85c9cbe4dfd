export interface RegionProvider {
  /** The ISO 3166-1 alpha-2 code of the device's region setting, or null if it has none. */
  getRegionCode: () => string | null;
}
