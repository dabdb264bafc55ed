import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

// A device without a vibration motor rejects, which changes nothing for the gesture.
const ignore = () => undefined;

export const thud = () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore);

export const tick = () => void selectionAsync().catch(ignore);
