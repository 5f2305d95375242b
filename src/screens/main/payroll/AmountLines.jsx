import DetailLine from '../../../components/DetailLine';
import {formatMoney} from '../../../utils/numberFormat';

/** A DetailLine for each `{name, amount}`. */
const AmountLines = ({lines}) =>
  lines.map(({name, amount}) => <DetailLine key={name} label={name} value={formatMoney(amount)} />);

export default AmountLines;
