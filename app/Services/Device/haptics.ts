import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

// A device without a vibration motor rejects, which changes nothing for the gesture.
const ignore = () => undefined;

export const playImpact = () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore);

export const playSelection = () => void selectionAsync().catch(ignore);
