import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useContext, useState} from 'react';
import {useIsInDetailPane} from './useDetailPane';

/** Returns whether the screen is part of a tab or a detail pane, and not pushed on the stack. */
export const useIsEmbedded = () => {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return useIsInDetailPane() || isInTab;
};

/** Returns the function that closes a pushed screen, or undefined for any other screen. */
export const useBackAction = () => {
  const navigation = useNavigation();
  const isEmbedded = useIsEmbedded();
  const [canGoBack] = useState(() => navigation.canGoBack());
  return canGoBack && !isEmbedded ? navigation.goBack : undefined;
};
