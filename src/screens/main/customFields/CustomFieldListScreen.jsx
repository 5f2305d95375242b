import {useSelector} from 'react-redux';
import RecordList from '../../../components/RecordList';
import RecordRow from '../../../components/RecordRow';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import SyncBadge from '../../../components/SyncBadge';
import {selectCustomFields} from '../../../redux/selectors/customFields';
import {CUSTOM_FIELD_ENTITIES, CUSTOM_FIELD_TYPES} from '../../../utils/customFields';
import {DOCUMENT_KINDS} from '../../../utils/documentKinds';
import {formatCount} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';

const EMPTY_STATE = {
  icon: 'form-textbox',
  title: 'No custom fields yet',
  message: 'Add what your business keeps track of, such as a drawing number on items.',
};

const getBadge = field => {
  if (field.is_retired) {
    return {label: 'Retired'};
  }
  return field.is_required ? {label: 'Required', tone: 'warning'} : undefined;
};

const CustomFieldRow = ({field, onPress}) => (
  <RecordRow
    recordId={field.id}
    title={field.label}
    subtitle={joinDetails(
      CUSTOM_FIELD_TYPES[field.type].label,
      field.type === 'select' && formatCount(field.options.length, 'choice'),
      field.is_printed && 'On PDFs',
      field.document_kinds.map(kind => DOCUMENT_KINDS[kind].label).join(', '),
    )}
    icon={CUSTOM_FIELD_TYPES[field.type].icon}
    iconTone={field.is_retired ? 'neutral' : 'info'}
    badge={getBadge(field)}
    onPress={onPress}
  />
);

const CustomFieldListScreen = ({navigation}) => {
  const fields = useSelector(selectCustomFields);
  const activeCount = fields.filter(field => !field.is_retired).length;
  const groups = Object.entries(CUSTOM_FIELD_ENTITIES)
    .map(([id, {label}]) => ({id, label, fields: fields.filter(field => field.entity === id)}))
    .filter(group => group.fields.length > 0);

  const openForm = params => navigation.push('CustomFieldForm', params);

  const renderGroup = group => (
    <Section title={group.label}>
      <RowGroup>
        {group.fields.map(field => (
          <CustomFieldRow
            key={field.id}
            field={field}
            onPress={() => openForm({customFieldId: field.id})}
          />
        ))}
      </RowGroup>
    </Section>
  );

  return (
    <Screen
      title="Custom fields"
      subtitle={`${formatCount(activeCount, 'field')} in use`}
      actions={<SyncBadge />}>
      <RecordList
        records={groups}
        renderRow={renderGroup}
        empty={EMPTY_STATE}
        createLabel="New field"
        onCreate={() => openForm()}
        hasSeparateCards
      />
    </Screen>
  );
};

export default CustomFieldListScreen;
