import { ifPrivateInTransit } from './transit';

export const userChoosesServer = () => false;

export const backendAddress = () => ifPrivateInTransit(window.location.origin);
