import {createNavigationContainerRef} from '@react-navigation/native';

/** Navigates from outside a screen, as when a notification is tapped. */
export const navigationRef = createNavigationContainerRef();
