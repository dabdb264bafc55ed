import { initialWindowMetrics } from 'react-native-safe-area-context';

export const firstFrameMetrics = () => initialWindowMetrics;
