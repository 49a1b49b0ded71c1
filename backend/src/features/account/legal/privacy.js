import { GRACE_DAYS } from '@wingcall/rules/account/deletion.js';
import { LEGAL_PAGES } from '@wingcall/rules/account/legalPages.js';
import { html } from '../../../services/mailLayout.js';
import { bullets } from './layout.js';

const STORED = [
  'Your email address, the name that you give, and your notification settings.',
  'For each signed-in device: its name, its kind, whether you trust it, when it signed in and was last in use, and its push token if it has one.',
  'Your role, title and departments in each production, and what you add to it: cues, marks in the Book, call times, reports, notes, messages, files, photos and videos. Earlier and deleted versions of production work are kept, so that they can be restored. The contents of a deleted file are not.',
  'What you have read, confirmed or acknowledged, what you do in a running show, the tracks that you keep offline, the rooms that you mute, your reactions and the people whom you block.',
  'A copy of each reported message, who reported it and why, and what the admins decided. The copy is kept even if the message is edited or deleted.',
  'The address of anyone whom a production invites by email.',
  'When a new device asks for approval: its name, its network address and the place that its time zone names, for less than two hours.',
  'Hashes of email and network addresses, which limit guessing, for about a day. Sign-in codes and session tokens are stored only as hashes.',
];

const SEEN_BY = [
  'Members of a production see your name, role, title and departments. Its admins and stage managers also see your email address. The production keeps these if you leave it, until you delete your account.',
  'Admins and stage managers see which calls you have confirmed, and whether a report was emailed to you. A note’s author sees whether you have read or answered it, and everyone who has the note sees who marked it done. The caller sees whether you are following a show.',
  'What you share is seen by those whom you share it with. No other member, not even an admin, sees your private marks in the Book.',
  'A direct message is seen by the two people in it. If one of them reports it, the production’s admins see that message too. Of a message reported in a room, they also see those around it. They see who reported a message, unless it is their own.',
  'If you make a calendar feed, anyone who has its address can read your calls, until you revoke it or leave the production.',
  'The operator can read the database and the stored files. Wingcall encrypts data on its way to and from the server, but not end to end.',
  'Email passes through the operator’s mail server. If the operator has set up a push service, the title and text of notifications pass through that.',
];

const ON_THE_DEVICE = [
  'Your productions, drafts and downloads are kept on the device, so that they work offline. Signing out clears them.',
  'The camera, microphone and photo library are used only when you take, choose or save a photo or video. An upload keeps whatever its file holds, which can include where a photo was taken.',
  'Your fingerprint, face or screen lock is checked by the device itself. Wingcall learns only whether the check passed. A browser saves a passkey for this, which is never sent to the server.',
];

export const privacy = () => html`
  <p>
    Wingcall keeps a theatre company’s work on the server that you are reading this from. Whoever
    runs that server, the operator, is responsible for your data. It is used to run your productions
    and to sign you in. Wingcall has no advertising, analytics, tracking or cookies.
  </p>
  <h2>What the server stores</h2>
  ${bullets(STORED)}
  <h2>Who sees it</h2>
  ${bullets(SEEN_BY)}
  <h2>On your device</h2>
  ${bullets(ON_THE_DEVICE)}
  <h2>Your choices</h2>
  <p>
    Under Account you can change your name, sign devices out and choose your notifications. Your
    data is kept until you <a href="${LEGAL_PAGES.deleteAccount.path}">delete your account</a>,
    which takes effect after ${GRACE_DAYS} days. Work that you shared then stays with its
    production. For a copy of your data, or with any other request, write to the operator.
  </p>
`;
