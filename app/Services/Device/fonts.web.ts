import { FamiljenGrotesk_400Regular } from '@expo-google-fonts/familjen-grotesk/400Regular';
import { FamiljenGrotesk_500Medium } from '@expo-google-fonts/familjen-grotesk/500Medium';
import { FamiljenGrotesk_600SemiBold } from '@expo-google-fonts/familjen-grotesk/600SemiBold';
import iconFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

import { FACES } from '@Constants/typography';

const FILES = {
  [FACES.regular]: FamiljenGrotesk_400Regular,
  [FACES.medium]: FamiljenGrotesk_500Medium,
  [FACES.semiBold]: FamiljenGrotesk_600SemiBold,
  [FACES.icons]: iconFont,
};

/** The page preloads these files, so they are at hand for the first layout. */
export function loadFonts() {
  for (const [family, address] of Object.entries(FILES)) {
    document.fonts.add(new FontFace(family, `url("${address}")`));
  }
}
