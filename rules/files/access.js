import { isEditor } from '../roles.js';

export const FILE_AUDIENCE = ['allowedRoles', 'uploadedBy'];

/** No roles means everyone. The uploader keeps sight of a file, and admins get no exception. */
export const isSharedWith = (viewer, { allowedRoles, uploadedBy }) =>
  uploadedBy === viewer.userId || allowedRoles.length === 0 || allowedRoles.includes(viewer.role);

/** A chat photo reaches other people through its message, never through a list of files. */
export const canSeeFile = (viewer, file) =>
  file.purpose === 'chat' ? file.uploadedBy === viewer.userId : isSharedWith(viewer, file);

export const canUpload = (viewer, { purpose }) =>
  isEditor(viewer) || purpose === 'library' || purpose === 'chat';

export const canManageFile = (viewer, file) =>
  isEditor(viewer) || (file.uploadedBy === viewer.userId && canUpload(viewer, file));
