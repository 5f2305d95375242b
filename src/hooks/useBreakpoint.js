import {useWindowDimensions} from 'react-native';
import {sizes} from '../theme';

const LARGE_FONT_SCALE = 1.15;

export const useBreakpoint = () => {
  const {width, fontScale} = useWindowDimensions();
  return {isTablet: width >= sizes.tabletWidth, isLargeText: fontScale > LARGE_FONT_SCALE};
};
