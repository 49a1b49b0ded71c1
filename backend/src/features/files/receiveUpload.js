import { promisify } from 'node:util';
import { parseOrRefuse, Refusal, refuseField } from '@wingcall/rules/errors.js';
import { uploadTooLarge } from '@wingcall/rules/files/media.js';
import { FILE_PURPOSES, files } from '@wingcall/rules/files/resources.js';
import { LIMITS, MB } from '@wingcall/rules/limits.js';
import { id } from '@wingcall/rules/schemas.js';
import multer from 'multer';
import { z } from 'zod';

const json = z.string().transform((value, context) => {
  try {
    return JSON.parse(value || '[]');
  } catch {
    context.addIssue('Send a JSON list of roles, like ["crew"].');
    return z.NEVER;
  }
});

const uploadFields = z.object({
  productionId: id,
  id: id.optional(),
  name: files.fields.name,
  folder: files.fields.folder.default(''),
  allowedRoles: json.pipe(files.fields.allowedRoles).default([]),
  purpose: z.enum(FILE_PURPOSES, `Use one of ${FILE_PURPOSES.join(', ')}.`).default('library'),
});

const wrongForm = () =>
  refuseField('file', 'Send a multipart form: a few short fields, then one file named "file".');

function explain(error) {
  if (error.code === 'LIMIT_FILE_SIZE') return uploadTooLarge();
  return error instanceof multer.MulterError ? wrongForm() : new Refusal('upload_broken');
}

/**
 * Streams a multipart upload into the store, and resolves to `{ key, sizeBytes, declaredMime, fields }`.
 * `admit(fields)` may refuse it before a byte is written.
 */
export async function receiveUpload({ request, response }, fileStore, admit) {
  if (request.get('content-length') > LIMITS.uploadBytes + MB) throw uploadTooLarge();
  const fieldsOf = (file) =>
    parseOrRefuse(uploadFields, { name: file.originalname, ...request.body });

  // Multer reports our own failures and a malformed request alike, so ours are set aside.
  let ownFailure;
  const answer = (work, done) =>
    work().then(
      (result) => done(null, result),
      (error) => done((ownFailure = error))
    );

  const receive = multer({
    defParamCharset: 'utf8',
    limits: {
      fileSize: LIMITS.uploadBytes,
      files: 1,
      fields: 10,
      fieldSize: 4096,
      fieldNestingDepth: 0,
    },
    fileFilter: (_, file, done) => answer(async () => admit(fieldsOf(file)).then(() => true), done),
    storage: {
      _handleFile: (_, { stream }, done) =>
        answer(
          () =>
            fileStore.receive(stream.iterator({ destroyOnReturn: false })).catch((error) => {
              throw stream.destroyed ? new Refusal('upload_broken') : error;
            }),
          done
        ),
      _removeFile: (_, { key }, done) => answer(() => fileStore.remove(key), done),
    },
  }).single('file');

  await promisify(receive)(request, response).catch((error) => {
    throw ownFailure ?? explain(error);
  });
  if (!request.file) throw wrongForm();
  const { key, sizeBytes, mimetype } = request.file;
  try {
    // Read again, so that roles sent after the file still restrict it.
    return { key, sizeBytes, declaredMime: mimetype, fields: fieldsOf(request.file) };
  } catch (error) {
    await fileStore.remove(key);
    throw error;
  }
}
