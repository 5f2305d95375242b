import AttachmentsSection from '../screens/main/attachments/AttachmentsSection';

const VIEW_LIBRARY = ['attachment.view_library'];

export default {
  screens: [
    {
      name: 'FileLibrary',
      getComponent: () => require('../screens/main/attachments/FileLibraryScreen').default,
      permissions: VIEW_LIBRARY,
    },
    {
      name: 'FileDetail',
      getComponent: () => require('../screens/main/attachments/FileDetailScreen').default,
    },
    {
      name: 'FileRename',
      getComponent: () => require('../screens/main/attachments/FileRenameScreen').default,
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
