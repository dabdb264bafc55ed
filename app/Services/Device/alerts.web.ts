export const deviceAlerts = undefined;
