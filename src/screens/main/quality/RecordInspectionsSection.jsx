import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import {selectRecordInspections} from '../../../redux/selectors/quality';
import InspectionRow from './InspectionRow';

const RecordInspectionsSection = ({record}) => {
  const navigation = useNavigation();
  const inspections = useSelector(state => selectRecordInspections(state, record.id));
  return inspections.length > 0 ? (
    <Section title="QC inspections">
      <RowGroup>
        {inspections.map(inspection => (
          <InspectionRow
            key={inspection.id}
            inspection={inspection}
            onPress={() => navigation.push('QcInspectionDetail', {inspectionId: inspection.id})}
          />
        ))}
      </RowGroup>
    </Section>
  ) : null;
};

export default RecordInspectionsSection;
