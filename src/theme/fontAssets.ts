import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FONT_FAMILIES } from './tokens';

export const FONT_ASSETS = {
  [FONT_FAMILIES.title]: Fredoka_600SemiBold,
  [FONT_FAMILIES.instrument]: Barlow_600SemiBold,
  ...Ionicons.font,
};
