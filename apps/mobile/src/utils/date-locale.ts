import { getLocales } from 'expo-localization';

/** `Intl` drops a region for which it has no formats, such as that of `en-GR`. */
function hasRegionalFormats(localeTag: string): boolean {
  return new Intl.DateTimeFormat(localeTag).resolvedOptions().locale.startsWith(localeTag);
}

/** The locale for dates and times: `localeTag`, in the phone's region if the phone speaks it. */
export function getDateLocale(localeTag: string): string {
  const [language] = localeTag.split('-');
  const regionCode = getLocales().find((locale) => locale.languageCode === language)?.regionCode;
  const regionalTag = `${language}-${regionCode}`;
  return regionCode && hasRegionalFormats(regionalTag) ? regionalTag : localeTag;
}
