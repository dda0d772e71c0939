export interface LicenseNotice {
  name: string;
  /** Further packages with the same text. */
  otherNames: string[];
  text: string;
}

export function loadLicenseNotices(): readonly LicenseNotice[] {
  return require('@assets/data/licenses.json') as LicenseNotice[];
}
