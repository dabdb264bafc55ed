import { ifPrivateInTransit } from './transit';

export const userChoosesServer = () => false;

const address = ifPrivateInTransit(window.location.origin);

export const backendAddress = () => address;
