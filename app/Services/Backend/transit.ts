const TLS_OR_LOOPBACK = /^(https:\/\/.|http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?(\/|$))/i;

export const ifPrivateInTransit = (address: string) =>
  TLS_OR_LOOPBACK.test(address) ? address : undefined;
