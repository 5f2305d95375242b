import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import ScrollBody from '../../../components/ScrollBody';
import Section from '../../../components/Section';
import {buildRequest} from '../../../services/api/requests';
import {sumDecimals} from '../../../utils/decimal';
import {formatCount, formatMoney} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import ProblemsNotice from './ProblemsNotice';
import ReturnFileButtons from './ReturnFileButtons';
import {sumTax} from './setOff';

const buildFigures = rows => ({
  value: formatMoney(sumDecimals(rows.map(row => row.taxable))),
  valueDetail: `GST ${formatMoney(sumDecimals(rows.map(sumTax)))}`,
});

const Gstr1Section = ({summary, returnQuery, problemsQuery, onOpenReport, onOpenProblems}) => (
  <ScrollBody>
    <ProblemsNotice query={problemsQuery} onPress={onOpenProblems} />
    <ReturnFileButtons
      jsonRequest={buildRequest('GET', '/gst/gstr1', {query: returnQuery})}
      workbookRequest={buildRequest('GET', '/gst/gstr1-workbook', {query: returnQuery})}
    />
    {summary.gstr1_rows.length > 0 ? (
      <Section title="Taxable value by table">
        <RowGroup>
          {summary.gstr1_rows.map(row => (
            <ListRow
              key={row.key}
              title={row.label}
              subtitle={joinDetails(
                row.key.toUpperCase(),
                row.document_count && formatCount(row.document_count, 'document'),
              )}
              {...buildFigures([row])}
              onPress={() => onOpenReport('gst-sales-register', {section: row.key})}
            />
          ))}
          <ListRow title="Total" {...buildFigures(summary.gstr1_rows)} />
        </RowGroup>
      </Section>
    ) : (
      <EmptyState
        icon="file-percent-outline"
        title="No sales in this period"
        message="A nil return is still due on the portal."
      />
    )}
  </ScrollBody>
);

export default Gstr1Section;
