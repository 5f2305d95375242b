import AttachmentsSection from '../screens/main/attachments/AttachmentsSection';
import FileDetailScreen from '../screens/main/attachments/FileDetailScreen';
import FileLibraryScreen from '../screens/main/attachments/FileLibraryScreen';
import FileRenameScreen from '../screens/main/attachments/FileRenameScreen';

const VIEW_LIBRARY = ['attachment.view_library'];

export default {
  screens: [
    {name: 'FileLibrary', component: FileLibraryScreen, permissions: VIEW_LIBRARY},
    {name: 'FileDetail', component: FileDetailScreen},
    {
      name: 'FileRename',
      component: FileRenameScreen,
      permissions: ['attachment.create', 'attachment.manage'],
    },
  ],
  menus: {
    moreTiles: [
      {
        label: 'Documents',
        icon: 'folder-outline',
        screen: 'FileLibrary',
        permissions: VIEW_LIBRARY,
        order: 50,
      },
    ],
    recordSections: [{key: 'attachments', component: AttachmentsSection, order: 50}],
    recordLinks: [
      {refType: 'document_file', entity: 'document_files', screen: 'FileDetail', idParam: 'fileId'},
    ],
  },
};
