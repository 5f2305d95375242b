import {useWindowDimensions} from 'react-native';
import {sizes} from '../theme';

export const useBreakpoint = () => ({isTablet: useWindowDimensions().width >= sizes.tabletWidth});
