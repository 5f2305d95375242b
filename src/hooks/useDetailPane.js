import {useNavigation} from '@react-navigation/native';
import {createContext, useContext, useState} from 'react';
import {useBreakpoint} from './useBreakpoint';

export const DetailPaneContext = createContext(false);

export const useIsInDetailPane = () => useContext(DetailPaneContext);

/**
 * `openDetail(params)` pushes `screenName` on a phone. On a tablet it sets `paneParams`, which
 * `<ListDetailLayout>` shows beside the list.
 */
export const useDetailPane = screenName => {
  const navigation = useNavigation();
  const {isTablet} = useBreakpoint();
  const [paneParams, setPaneParams] = useState(null);

  const openDetail = params =>
    isTablet ? setPaneParams(params) : navigation.push(screenName, params);

  return {paneParams: isTablet ? paneParams : null, openDetail};
};
