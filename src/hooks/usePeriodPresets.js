import {useSelector} from 'react-redux';
import {selectCompany} from '../redux/selectors/company';
import {getBusinessDate} from '../utils/dates';
import {listPeriodPresets} from '../utils/periods';

/** Returns the presets of the company's financial year. The first is the default. */
export const usePeriodPresets = ({today = getBusinessDate(), isAsOf} = {}) =>
  listPeriodPresets({today, isAsOf, financialYearStart: useSelector(selectCompany).fy_start});
