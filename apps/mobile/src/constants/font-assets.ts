import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from './theme';

export const FONT_ASSETS = {
  ...Ionicons.font,
  [fonts.pixel]: require('../../assets/fonts/Galmuri11.ttf'),
  [fonts.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [fonts.semiBold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
};
