import {useNavigation, useRoute} from '@react-navigation/native';
import {createContext, useContext, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectPermissionCheck} from '../redux/selectors/session';

/** Holds each menu's entries by menu name. `routes/modules.js` builds it. */
export const MenusContext = createContext({});

const listVisibleEntries = (menus, menuName, hasPermission) =>
  (menus[menuName] ?? []).filter(
    ({permissions = [], submenu}) =>
      hasPermission(...permissions) &&
      (!submenu || listVisibleEntries(menus, submenu, hasPermission).length > 0),
  );

/**
 * Returns the entries of a menu that the user has a permission for. An entry with a `submenu` also
 * needs one visible entry in the menu of that name.
 */
export const useMenu = menuName => {
  const menus = useContext(MenusContext);
  const hasPermission = useSelector(selectPermissionCheck);
  return useMemo(
    () => listVisibleEntries(menus, menuName, hasPermission),
    [menus, menuName, hasPermission],
  );
};

/** Drives a tab's chips from a menu of sections. The route's `section` parameter selects one. */
export const useTabSections = menuName => {
  const navigation = useNavigation();
  const {params} = useRoute();
  const sections = useMenu(menuName);
  const section = sections.find(({key}) => key === params?.section) ?? sections[0];
  return {
    section,
    chipProps: {
      options: sections.map(({key, label}) => ({value: key, label})),
      value: section.key,
      onChange: key => navigation.setParams({section: key}),
    },
  };
};

/** Returns `getOpener(refType, id)`: the function that opens that record, if the user may. */
export const useRecordOpener = () => {
  const navigation = useNavigation();
  const links = useMenu('recordLinks');
  return (refType, id) => {
    const link = id && links.find(candidate => candidate.refType === refType);
    return link ? () => navigation.push(link.screen, {[link.idParam]: id}) : undefined;
  };
};

/**
 * Returns the actions that other modules offer on `record`. An entry is `{label, icon, screen,
 * getParams(record), isAvailable(record), isInFooter}`.
 */
export const useRecordActions = (menuName, record) => {
  const navigation = useNavigation();
  const actions = useMenu(menuName)
    .filter(({isAvailable}) => record && (isAvailable?.(record) ?? true))
    .map(entry => ({
      ...entry,
      onPress: () => navigation.push(entry.screen, entry.getParams(record)),
    }));
  return {
    footerActions: actions.filter(action => action.isInFooter),
    overflowActions: actions.filter(action => !action.isInFooter),
  };
};
