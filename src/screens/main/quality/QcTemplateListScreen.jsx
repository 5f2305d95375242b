import {useState} from 'react';
import {useSelector} from 'react-redux';
import RecordList from '../../../components/RecordList';
import RecordRow from '../../../components/RecordRow';
import Screen from '../../../components/Screen';
import SearchBar from '../../../components/SearchBar';
import SyncBadge from '../../../components/SyncBadge';
import {useItemPicker} from '../../../components/pickers/useItemPicker';
import {selectNamedTemplates} from '../../../redux/selectors/quality';
import {formatCount} from '../../../utils/numberFormat';
import {searchByName} from '../../../utils/search';
import {isStockItem} from '../../../utils/stock';

const EMPTY_STATE = {
  icon: 'format-list-checks',
  title: 'No checklists yet',
  message: 'List what to check on an item, and its inspections start with that list.',
};

const QcTemplateListScreen = ({navigation}) => {
  const templates = useSelector(selectNamedTemplates);
  const [query, setQuery] = useState('');
  const openTemplate = itemId => navigation.push('QcTemplateForm', {itemId});
  const {openPicker, pickerElement} = useItemPicker({
    onSelect: item => openTemplate(item.id),
    isSelectable: isStockItem,
  });

  const renderRow = template => (
    <RecordRow
      recordId={template.id}
      title={template.name}
      subtitle={template.params.map(parameter => parameter.name).join(', ')}
      icon="format-list-checks"
      value={formatCount(template.params.length, 'check')}
      onPress={() => openTemplate(template.item_id)}
    />
  );

  return (
    <Screen
      title="QC checklists"
      actions={<SyncBadge />}
      header={<SearchBar value={query} onChangeText={setQuery} placeholder="Item name" />}>
      <RecordList
        records={searchByName(templates, query)}
        renderRow={renderRow}
        isFiltered={Boolean(query)}
        empty={EMPTY_STATE}
        createLabel="New checklist"
        onCreate={openPicker}
      />
      {pickerElement}
    </Screen>
  );
};

export default QcTemplateListScreen;
