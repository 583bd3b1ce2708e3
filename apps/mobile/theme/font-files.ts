import { Arimo_400Regular } from '@expo-google-fonts/arimo/400Regular';
import { Arimo_700Bold } from '@expo-google-fonts/arimo/700Bold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Oswald_700Bold } from '@expo-google-fonts/oswald/700Bold';
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import { Sacramento_400Regular } from '@expo-google-fonts/sacramento/400Regular';

export const interfaceFonts = { Arimo_400Regular, Arimo_700Bold, Sacramento_400Regular };

export const otherBrandFonts = { Montserrat_700Bold, Oswald_700Bold, PlayfairDisplay_700Bold };
