import {useSelector} from 'react-redux';
import {selectMoneyAccounts} from '../../redux/selectors/accounts';
import SelectField from '../forms/SelectField';

/** Chooses a cash or bank account. The value is the account's code. */
const MoneyAccountField = props => {
  const options = useSelector(selectMoneyAccounts).map(account => ({
    value: account.code,
    label: account.name,
  }));

  return <SelectField options={options} isRequired {...props} />;
};

export default MoneyAccountField;
