import type * as CountryCoder from '@rapideditor/country-coder';

/** The module builds a spatial index of every border when it is first evaluated. */
export function loadCountryCoder(): typeof CountryCoder {
  return require('@rapideditor/country-coder') as typeof CountryCoder;
}
