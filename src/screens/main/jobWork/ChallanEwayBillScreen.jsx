import FigureRow from '../../../components/FigureRow';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import {buildRequest} from '../../../services/api/requests';
import {formatDate} from '../../../utils/dates';
import {sumDecimals} from '../../../utils/decimal';
import {formatJobNumber, listChallanLines} from '../../../utils/jobCards';
import {formatMoney} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import EwayBillNumberCard, {EWAY_BILL_INSTRUCTIONS} from '../gst/EwayBillNumberCard';
import PortalUploadCard from '../gst/PortalUploadCard';
import ChallanLoader from './ChallanLoader';

const ChallanEwayBill = ({card, challan, onEditReferences}) => {
  const value = sumDecimals(listChallanLines(card, challan).map(line => line.taxable_value));
  const figures = [
    {label: 'Value', value: formatMoney(value)},
    {label: 'Date', value: formatDate(challan.date)},
  ];
  const request = buildRequest('GET', '/job-cards/{job_card_id}/challans/{challan_id}/eway-bill', {
    params: {job_card_id: card.id, challan_id: challan.id},
  });

  return (
    <Screen
      title="E-way bill"
      subtitle={joinDetails(formatJobNumber(challan), card.party_name)}
      header={<FigureRow isOnDark figures={figures} />}>
      <ScrollBody>
        <RecordSyncNotice recordId={card.id} />
        <PortalUploadCard
          record={card}
          request={request}
          instructions={EWAY_BILL_INSTRUCTIONS}
          onEditReferences={onEditReferences}
        />
        <EwayBillNumberCard
          record={challan}
          vehicleNumber={challan.vehicle_number}
          onEdit={onEditReferences}
        />
      </ScrollBody>
    </Screen>
  );
};

const ChallanEwayBillScreen = ({navigation, route}) => (
  <ChallanLoader route={route}>
    {(card, challan) => (
      <ChallanEwayBill
        card={card}
        challan={challan}
        onEditReferences={() => navigation.navigate('ChallanReferences', route.params)}
      />
    )}
  </ChallanLoader>
);

export default ChallanEwayBillScreen;
