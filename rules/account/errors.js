export const accountErrors = {
  wrong_number: [400, 'That is not the number on the new device, so the sign-in was denied.'],
  untrusted_device: [403, 'This device is not trusted to approve sign-ins.'],
  already_decided: [409, 'That request has already been answered.'],
  owns_productions: [409, 'Transfer or delete the productions that you own first.'],
  deletion_pending: [409, 'Someone whose data is about to be deleted cannot own a production.'],
  deletion_under_way: [409, 'The 14 days are up, and the deletion can no longer be cancelled.'],
  approval_expired: [410, 'That request has expired. Ask again on the new device.'],
};
