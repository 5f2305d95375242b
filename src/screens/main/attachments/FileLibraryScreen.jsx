import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../components/ChipGroup';
import HeaderButton from '../../../components/HeaderButton';
import ListDetailLayout from '../../../components/ListDetailLayout';
import RecordList from '../../../components/RecordList';
import Screen from '../../../components/Screen';
import SearchBar from '../../../components/SearchBar';
import SyncBadge from '../../../components/SyncBadge';
import {useFileChooser} from '../../../components/attachments/useFileChooser';
import {useAttachFile} from '../../../hooks/useAttachFile';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {useOlderRecords} from '../../../hooks/useOlderRecords';
import {usePermission} from '../../../hooks/usePermission';
import {selectBlockedUploads, selectLibraryFiles} from '../../../redux/selectors/attachments';
import {buildRequest} from '../../../services/api/requests';
import {formatRefType, getFileKind} from '../../../utils/attachments';
import {toOptions} from '../../../utils/collections';
import {formatCount} from '../../../utils/numberFormat';
import {createSearch} from '../../../utils/search';
import BlockedUploadNotices from './BlockedUploadNotices';
import FileDetailScreen from './FileDetailScreen';
import FileRow from './FileRow';

const KIND_OPTIONS = toOptions({
  all: 'All',
  photo: 'Photos',
  pdf: 'PDFs',
  spreadsheet: 'Spreadsheets',
  other: 'Other',
});

const EMPTY_STATE = {
  icon: 'folder-outline',
  title: 'No files yet',
  message: 'Keep drawings, certificates and agreements here. Files attached to records show too.',
};

const searchFiles = createSearch(file => [
  file.name,
  file.record_name,
  formatRefType(file.ref_type ?? ''),
]);

const FileLibraryScreen = () => {
  const allFiles = useSelector(selectLibraryFiles);
  const blockedUploads = useSelector(selectBlockedUploads);
  const olderRecords = useOlderRecords('document_files', buildRequest('GET', '/document-files'));
  const canAttach = usePermission('attachment.create');
  const attachFile = useAttachFile();
  const {openCamera, openPicker, cameraElement} = useFileChooser(file =>
    attachFile(file, undefined, 'File added'),
  );
  const {paneParams, openDetail} = useDetailPane('FileDetail');
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState('all');
  const files = useMemo(
    () => searchFiles(allFiles, query).filter(file => kind === 'all' || getFileKind(file) === kind),
    [allFiles, query, kind],
  );

  const renderRow = file => (
    <FileRow
      file={file}
      isSelected={file.id === paneParams?.fileId}
      onPress={() => openDetail({fileId: file.id})}
    />
  );
  const actions = (
    <>
      <SyncBadge />
      {canAttach && <HeaderButton icon="camera-outline" label="Take photo" onPress={openCamera} />}
    </>
  );

  return (
    <Screen
      title="Documents"
      subtitle={formatCount(files.length, 'file')}
      actions={actions}
      header={<SearchBar value={query} onChangeText={setQuery} placeholder="File name or record" />}
      isWide>
      <ChipGroup
        label="Kind of file"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
        isScrollable
      />
      <ListDetailLayout
        detailScreen={FileDetailScreen}
        paneParams={paneParams}
        isEmpty={allFiles.length === 0}>
        <RecordList
          records={files}
          renderRow={renderRow}
          header={blockedUploads.length > 0 && <BlockedUploadNotices operations={blockedUploads} />}
          olderRecords={olderRecords}
          isFiltered={Boolean(query) || kind !== 'all'}
          empty={EMPTY_STATE}
          createLabel="Add file"
          onCreate={canAttach ? openPicker : undefined}
        />
      </ListDetailLayout>
      {cameraElement}
    </Screen>
  );
};

export default FileLibraryScreen;
