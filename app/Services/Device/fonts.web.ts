import { FamiljenGrotesk_400Regular } from '@expo-google-fonts/familjen-grotesk/400Regular';
import { FamiljenGrotesk_500Medium } from '@expo-google-fonts/familjen-grotesk/500Medium';
import { FamiljenGrotesk_600SemiBold } from '@expo-google-fonts/familjen-grotesk/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

import { FACES } from '@Constants/typography';

/** Nothing waits for the fonts, and without them the browser's own face serves. */
export const loadFonts = () =>
  void loadAsync({
    [FACES.regular]: FamiljenGrotesk_400Regular,
    [FACES.medium]: FamiljenGrotesk_500Medium,
    [FACES.semiBold]: FamiljenGrotesk_600SemiBold,
    ...Ionicons.font,
  }).catch(() => undefined);
