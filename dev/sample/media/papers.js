import { renderPdf } from '@wingcall/backend/src/services/pdf/renderPdf.js';

export const PAPERS = [
  {
    by: 'imogen',
    folder: '',
    title: 'Welcome to the company',
    points: [
      'Sign in at the stage door before the half, even if you have been in the building all day.',
      'The deck is raked. Wear your show shoes whenever you are on it.',
      'If you will be late, ring stage management before you do anything else.',
      'Download your rehearsal tracks at home: there is no signal in the dressing rooms.',
    ],
  },
  {
    by: 'helen',
    folder: 'Technical',
    title: 'Fog and revolve checks',
    allowedRoles: ['admin', 'stageManager', 'crew'],
    points: [
      'Run the revolve one full turn each way, with nobody on it.',
      'Try both emergency stops.',
      'Top up the fog fluid, and dry the deck around the outlets.',
      'Tell the deputy stage manager when all of this is done.',
    ],
  },
];

export const printPaper = ({ title, points }) =>
  renderPdf({ title, footer: 'The Night Ferry' }, (doc) => {
    doc.fontSize(24).text(title).moveDown();
    doc.fontSize(13).list(points, { paragraphGap: 10, bulletRadius: 2 });
  });
