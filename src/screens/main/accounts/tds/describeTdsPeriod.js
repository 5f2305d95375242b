import {formatDate} from '../../../../utils/dates';
import {joinDetails} from '../../../../utils/text';

/** Returns "194C · Dec 2026" for a deposit or an amount due. */
export const describeTdsPeriod = ({section, month}) =>
  joinDetails(section, formatDate(`${month}-01`, 'MMM YYYY'));
