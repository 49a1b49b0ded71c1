import { createFileService } from '@wingcall/backend/src/features/files/FileService.js';
import readPicture from '@wingcall/backend/src/features/files/isolated/readPicture.js';
import { prepareTrack } from '@wingcall/backend/src/features/music/TrackService.js';
import { PDF } from '@wingcall/rules/files/media.js';
import { trackName } from '@wingcall/rules/music/tracks.js';
import sharp from 'sharp';
import { record } from './media/band.js';
import { PAPERS, printPaper } from './media/papers.js';
import { PICTURES } from './media/pictures.js';
import { partsOf, SONGS } from './media/songs.js';

/** Tracks, pictures and papers, all made here. Their facts are known, so no child process reads them. */
export async function seedMedia({ context, productionId, people }) {
  const files = createFileService(context);
  const write = (work) => context.sync.write({ productionId }, work);

  async function store({ bytes, by, ...facts }) {
    const { key, sizeBytes } = await context.fileStore.receive(bytes);
    return files.keep(
      productionId,
      key,
      { ...facts, sizeBytes, uploadedBy: people[by].userId },
      (values) => write((change) => change.insert('files', values))
    );
  }

  async function addPicture({ drawing, ...picture }) {
    const bytes = await sharp(Buffer.from(drawing)).jpeg({ quality: 88 }).toBuffer();
    await store({
      ...picture,
      ...(await readPicture({ source: bytes })),
      bytes,
      mime: 'image/jpeg',
    });
  }

  async function addPaper({ title, points, ...paper }) {
    await store({
      ...paper,
      name: `${title}.pdf`,
      mime: PDF,
      bytes: await printPaper({ title, points }),
    });
  }

  async function addNumber(song) {
    const takes = await Promise.all(
      partsOf(song).map(async ({ kind, label = '', shift }) => {
        const name = `${song.title} (${trackName({ kind, label })}).wav`;
        const file = await store({
          ...record(song, { kind, shift }),
          name,
          by: 'imogen',
          mime: 'audio/wav',
          purpose: 'track',
        });
        return { kind, label, fileId: file.id };
      })
    );
    await write(async (change) => {
      const { id: numberId } = await change.insert('numbers', { title: song.title });
      for (const take of takes)
        await change.insert(
          'tracks',
          await prepareTrack(change, { values: { ...take, numberId } })
        );
    });
  }

  await Promise.all([...PICTURES.map(addPicture), ...PAPERS.map(addPaper)]);
  for (const song of SONGS) await addNumber(song);
}
