import { getLocales } from 'expo-localization';

/** What the region's Excel expects between cells: a semicolon wherever the comma is the decimal mark. */
export const listSeparator = (): ',' | ';' => (getLocales()[0].decimalSeparator === ',' ? ';' : ',');
