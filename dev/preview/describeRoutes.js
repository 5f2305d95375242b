import {MENUS, SCREENS} from '../../src/routes/modules';

/** Returns the registered screens and tabs as plain data, which a test can read from the page. */
export const describeRoutes = () => ({
  screens: SCREENS.map(({name, permissions}) => ({name, permissions})),
  tabs: MENUS.tabs.map(({name}) => ({
    name,
    // A section with a label is one of the tab's chips.
    sectionKeys: (MENUS[`${name.toLowerCase()}Sections`] ?? [])
      .filter(section => section.label)
      .map(section => section.key),
  })),
});
