export const reportErrors = {
  already_published: [409, 'This report has gone out, so its recipients cannot be changed.'],
};
