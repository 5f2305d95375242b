import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import Icon from '../../../../components/Icon';
import ListRow from '../../../../components/ListRow';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import {useShare} from '../../../../hooks/useShare';
import {selectHasPfArrears} from '../../../../redux/selectors/payroll';
import {fetchEcrFile} from '../../../../redux/thunks/payroll';
import {showErrorToast} from '../../../../services/toasts';
import {toDecimal} from '../../../../utils/decimal';

/** A sheet is offered when the run has an amount in its `amountField`. */
const SHEETS = [
  {
    name: 'bank-transfer-sheet',
    title: 'Bank transfer sheet',
    icon: 'bank-transfer',
    amountField: 'net',
  },
  {name: 'pf-statement', title: 'PF statement', icon: 'piggy-bank-outline', amountField: 'pf'},
  {name: 'esi-sheet', title: 'ESI sheet', icon: 'hospital-box-outline', amountField: 'esi'},
  {name: 'pt-summary', title: 'PT summary', icon: 'map-marker-outline', amountField: 'pt'},
  {name: 'salary-tds', title: 'Salary TDS', icon: 'percent-outline', amountField: 'tds'},
];

/** The reports and files of a finalised run. */
const RunSheetsSection = ({run}) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {shareFile} = useShare();
  const hasPfArrears = useSelector(state => selectHasPfArrears(state, run));

  const hasAmount = field => toDecimal(run[field]).gt(0);

  const openSheet = name => navigation.push('Report', {name, filters: {month: run.month}});

  const handleShareEcr = () =>
    dispatch(fetchEcrFile(run)).then(shareFile, error => showErrorToast(error.message));

  return (
    <Section title="For the bank and returns">
      <RowGroup>
        {SHEETS.filter(sheet => hasAmount(sheet.amountField)).map(({name, title, icon}) => (
          <ListRow key={name} title={title} icon={icon} onPress={() => openSheet(name)} />
        ))}
        {hasAmount('pf') && (
          <ListRow
            title="PF ECR file"
            subtitle="To upload on the EPFO portal"
            icon="file-upload-outline"
            accessory={<Icon name="share-variant-outline" />}
            onPress={handleShareEcr}
          />
        )}
        {hasPfArrears && (
          <ListRow
            title="PF arrears"
            subtitle="Filed apart from the ECR"
            icon="history"
            onPress={() => openSheet('pf-arrears')}
          />
        )}
      </RowGroup>
    </Section>
  );
};

export default RunSheetsSection;
