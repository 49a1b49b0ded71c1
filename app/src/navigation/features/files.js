import { COMPANY_ROUTES } from '../../constants/routes/company.js';
import { FILE_ROUTES } from '../../constants/routes/files.js';
import FilePreviewScreen from '../../screens/files/FilePreviewScreen.js';
import FilesScreen from '../../screens/files/FilesScreen.js';

const underCompany = { inProduction: true, parent: COMPANY_ROUTES.tab };

export default {
  routes: [
    {
      name: FILE_ROUTES.list,
      path: 'files',
      title: 'Files',
      component: FilesScreen,
      ...underCompany,
    },
    {
      name: FILE_ROUTES.preview,
      path: 'files/:fileId',
      title: 'File',
      component: FilePreviewScreen,
      ...underCompany,
    },
  ],
};
