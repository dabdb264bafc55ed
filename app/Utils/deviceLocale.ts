import { getCalendars, getLocales } from 'expo-localization';

export const languageTag = () => getLocales()[0].languageTag;

export const uses12HourClock = () => getCalendars()[0].uses24hourClock === false;
