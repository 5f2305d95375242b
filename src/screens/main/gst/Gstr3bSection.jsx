import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import Divider from '../../../components/Divider';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import ScrollBody from '../../../components/ScrollBody';
import Section from '../../../components/Section';
import {buildRequest} from '../../../services/api/requests';
import {toDecimal} from '../../../utils/decimal';
import {formatMoney} from '../../../utils/numberFormat';
import ProblemsNotice from './ProblemsNotice';
import ReturnFileButtons from './ReturnFileButtons';
import {TAXES, sumTax} from './setOff';

const AmountLine = ({label, amount}) =>
  toDecimal(amount).eq(0) ? null : <DetailLine label={label} value={formatMoney(amount)} />;

const SetOffCard = ({row}) => (
  <Card title={row.tax.toUpperCase()}>
    <DetailLine label="Tax on sales" value={formatMoney(row.liability)} />
    <AmountLine label="Reverse charge" amount={row.reverse_charge} />
    {toDecimal(row.used_credit).lt(0) && (
      <AmountLine label="Credit to pay back" amount={toDecimal(row.used_credit).neg()} />
    )}
    {TAXES.map(tax => (
      <AmountLine
        key={tax}
        label={`Paid by ${tax.toUpperCase()} credit`}
        amount={toDecimal(row[`paid_by_${tax}`]).neg()}
      />
    ))}
    <DetailLine isTotal label="In cash" value={formatMoney(row.cash)} />
    <Divider isInset={false} />
    <AmountLine label="Credit brought forward" amount={row.opening_credit} />
    <AmountLine label="Credit of the period" amount={row.new_credit} />
    <DetailLine label="Credit carried forward" value={formatMoney(row.closing_credit)} />
    <AmountLine label="Credit notes carried forward" amount={row.carried_reduction} />
  </Card>
);

const Gstr3bSection = ({summary, returnQuery, problemsQuery, onOpenProblems}) => (
  <ScrollBody>
    <ProblemsNotice query={problemsQuery} onPress={onOpenProblems} />
    <ReturnFileButtons
      jsonRequest={buildRequest('GET', '/gst/gstr3b', {query: returnQuery})}
      workbookRequest={buildRequest('GET', '/gst/gstr3b-workbook', {query: returnQuery})}
    />
    <Section title="3.1 Supplies">
      <RowGroup>
        {summary.supply_rows.map(row => (
          <ListRow
            key={row.key}
            title={row.label}
            value={formatMoney(row.taxable)}
            valueDetail={sumTax(row).eq(0) ? undefined : `GST ${formatMoney(sumTax(row))}`}
          />
        ))}
      </RowGroup>
    </Section>
    <Section title="4 Input tax credit">
      <Card>
        {summary.credit_rows.map(row => (
          <DetailLine
            key={row.key}
            label={row.label}
            value={formatMoney(sumTax(row))}
            isTotal={row.key === 'net'}
          />
        ))}
      </Card>
    </Section>
    <Section title="6.1 Payment of tax">
      {summary.set_off_rows.map(row => (
        <SetOffCard key={row.tax} row={row} />
      ))}
    </Section>
  </ScrollBody>
);

export default Gstr3bSection;
