import { Refusal, refuseField } from '@wingcall/rules/errors.js';
import { MB } from '@wingcall/rules/limits.js';
import multer from 'multer';

/** Reads a small multipart `file` into memory, for the importers. Resolves to `{ name, bytes, fields }`. */
export function readUpload({ request, response }, { maxBytes, noun }) {
  const tooLarge = new Refusal('too_large', {
    message: `A ${noun} can be ${maxBytes / MB} MB at most.`,
  });
  if (request.get('content-length') > maxBytes + MB) throw tooLarge;
  const receive = multer({
    defParamCharset: 'utf8',
    limits: { fileSize: maxBytes, files: 1, fields: 10 },
  }).single('file');

  return new Promise((resolve, reject) => {
    receive(request, response, (error) => {
      const { file, body } = request;
      if (error?.code === 'LIMIT_FILE_SIZE') reject(tooLarge);
      else if (error || !file)
        reject(refuseField('file', `Send the ${noun} as the multipart field "file".`));
      else resolve({ name: file.originalname, bytes: file.buffer, fields: { ...body } });
    });
  });
}
