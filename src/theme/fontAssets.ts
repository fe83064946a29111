import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fontFamilies } from './typography';

export const FONT_ASSETS = {
  ...Ionicons.font,
  [fontFamilies.display]: BarlowCondensed_700Bold,
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.bold]: Inter_700Bold,
};
