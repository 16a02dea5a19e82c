/** Constructing an Intl formatter is slow on Hermes, so each one is built once. */

function memoizeFormat<Options, Format>(
  createFormat: (locale: string, options: Options) => Format,
) {
  const formats = new Map<string, Format>();
  return (locale: string, options: Options): Format => {
    const cacheKey = locale + JSON.stringify(options);
    const format = formats.get(cacheKey) ?? createFormat(locale, options);
    formats.set(cacheKey, format);
    return format;
  };
}

export const getDateFormat = memoizeFormat(
  (locale, options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
);

export const getNumberFormat = memoizeFormat(
  (locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);
