export const companyErrors = {
  owner_only: [403, 'Only the owner of the production can do that.'],
  unknown_invitation: [404, 'That invitation was withdrawn, or was sent to another address.'],
  call_changed: [409, 'The call changed before you confirmed it. Check it and confirm again.'],
  not_called: [409, 'You are not called for that, so there is nothing to confirm.'],
};
