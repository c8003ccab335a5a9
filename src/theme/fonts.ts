// Rubik everywhere but iOS, where a custom face loses emoji and the system font stands in.
import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_700Bold } from '@expo-google-fonts/rubik/700Bold';
import { FontDisplay, type FontSource } from 'expo-font';
import { Platform } from 'react-native';

interface Face {
  fontFamily: string;
  fontWeight: '400' | '500' | '700';
}

// Each Rubik file is a family of one weight: asking it for another would embolden it twice.
const face = (family: string, fontWeight: Face['fontWeight']): Face =>
  Platform.select<Face>({
    ios: { fontFamily: 'System', fontWeight },
    web: { fontFamily: `${family}, system-ui, sans-serif`, fontWeight: '400' },
    default: { fontFamily: family, fontWeight: '400' },
  });

export const font = {
  regular: face('Rubik-Regular', '400'),
  medium: face('Rubik-Medium', '500'),
  bold: face('Rubik-Bold', '700'),
};

export const fontFiles: Record<string, FontSource> =
  Platform.OS === 'ios'
    ? {}
    : {
        'Rubik-Regular': { uri: Rubik_400Regular, display: FontDisplay.SWAP },
        'Rubik-Medium': { uri: Rubik_500Medium, display: FontDisplay.SWAP },
        'Rubik-Bold': { uri: Rubik_700Bold, display: FontDisplay.SWAP },
      };
