import {useMenu} from '../hooks/useMenu';

/** Renders the `{key, component}` entries that modules add to `menu`, each with `props`. */
const MenuSections = ({menu, ...props}) =>
  useMenu(menu).map(({key, component: Component}) => <Component key={key} {...props} />);

export default MenuSections;
