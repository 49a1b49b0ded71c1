import { createMemberService } from './MemberService.js';

export default function createMembersFeature(context) {
  context.sync.hook('members', { written: createMemberService(context).onWritten });
  return {};
}
