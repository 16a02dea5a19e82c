type NamedTimezone = { ianaName: string; city: string; country: string };

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Matches city, country and IANA name, ignoring case and accents. Europe comes first. */
export function searchTimezones<Timezone extends NamedTimezone>(
  timezones: Timezone[],
  search: string,
) {
  const foldedSearch = foldText(search.trim());
  const isEuropean = ({ ianaName }: Timezone) => ianaName.startsWith('Europe/');
  return timezones
    .filter(({ city, country, ianaName }) =>
      foldText(`${city} ${country} ${ianaName}`).includes(foldedSearch),
    )
    .sort((first, second) => Number(isEuropean(second)) - Number(isEuropean(first)));
}

/** 330 becomes `UTC+5:30`. */
export function formatUtcOffset(offsetMinutes: number): string {
  const sign = offsetMinutes < 0 ? '−' : '+';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${sign}${hours}${minutes ? `:${minutes}` : ''}`;
}
