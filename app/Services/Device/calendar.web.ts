export const deviceCalendar = undefined;
