import { anchors } from '@wingcall/rules/book/resources.js';
import { PAPERS } from '@wingcall/rules/cues/schemas.js';
import { departmentKey, id } from '@wingcall/rules/schemas.js';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';
import { createPromptBookService } from './PromptBookService.js';

const repeated = (item) => z.preprocess((value) => [value].flat(), z.array(item)).default([]);

export default function createBookFeature(context) {
  const promptBooks = createPromptBookService(context);
  return {
    routes: [
      {
        method: 'GET',
        path: '/productions/:productionId/book/prompt-book.pdf',
        access: ACCESS.member,
        streams: true,
        query: z.object({
          runsheetId: id.optional(),
          paper: z.enum(PAPERS, 'Choose A4 or Letter.').optional(),
          kind: repeated(anchors.fields.kind),
          visibility: repeated(anchors.fields.visibility),
          department: repeated(departmentKey),
        }),
        async handle({ viewer, query: { kind, visibility, department, ...options }, response }) {
          const filter = { kinds: kind, visibilities: visibility, departments: department };
          const pdf = await promptBooks.print(viewer, { ...options, filter });
          response.attachment('Prompt book.pdf').send(pdf);
        },
      },
    ],
  };
}
