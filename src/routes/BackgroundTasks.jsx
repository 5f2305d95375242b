import {useSelector} from 'react-redux';
import MenuSections from '../components/MenuSections';
import {selectIsCacheParsed} from '../redux/selectors/session';

/** They wait for the parsed cache, because their first read would delay Home. */
const BackgroundTasks = () =>
  useSelector(selectIsCacheParsed) ? <MenuSections menu="backgroundTasks" /> : null;

export default BackgroundTasks;
