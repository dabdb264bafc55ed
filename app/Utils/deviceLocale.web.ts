// expo-localization would format numbers in every language of the browser to answer this.
export const languageTag = () => navigator.language;

/** A format resolves its hour cycle only when it has an hour, which expo-localization's lacks. */
export const uses12HourClock = () =>
  new Intl.DateTimeFormat(languageTag(), { hour: 'numeric' }).resolvedOptions().hour12 === true;
