import {useState} from 'react';
import {useSelector} from 'react-redux';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import {useRecordOpener} from '../../../../hooks/useMenu';
import {selectPartyOpenAmounts} from '../../../../redux/selectors/openAmounts';
import OpenAmountRow from './OpenAmountRow';

const PREVIEW_ROW_COUNT = 3;

const PartyOutstandingSection = ({party}) => {
  const getOpener = useRecordOpener();
  const openAmounts = useSelector(state => selectPartyOpenAmounts(state, party.id));
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAmounts = isExpanded ? openAmounts : openAmounts.slice(0, PREVIEW_ROW_COUNT);

  return openAmounts.length > 0 ? (
    <Section
      title="Outstanding"
      actionLabel={`Show all ${openAmounts.length}`}
      onAction={visibleAmounts.length < openAmounts.length ? () => setIsExpanded(true) : undefined}>
      <RowGroup>
        {visibleAmounts.map(openAmount => (
          <OpenAmountRow
            key={openAmount.id}
            openAmount={openAmount}
            onPress={getOpener(openAmount.ref_type, openAmount.ref_id)}
          />
        ))}
      </RowGroup>
    </Section>
  ) : null;
};

export default PartyOutstandingSection;
