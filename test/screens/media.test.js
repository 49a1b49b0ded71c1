import { screen, waitFor } from '@testing-library/react-native';
import { LIMITS, MB } from '@wingcall/rules/limits.js';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { createVideoPlayer } from 'expo-video';
import { NativeModules } from 'react-native';
import { backoffMs } from '../../app/src/utils/backoff.js';
import { deleteElsewhere } from './support/elsewhere.js';
import {
  API_URL,
  press,
  PRODUCTION_ID,
  renderApp,
  row,
  settle,
  USER,
} from './support/renderApp.js';

const fileRow = (name, mime, values) =>
  row('files', { name, mime, sizeBytes: 900, uploadedBy: USER.id, ...values });
const number = row('numbers', { title: 'Opening' });
const audio = [1.5 * MB, 900].map((sizeBytes) =>
  fileRow('take.m4a', 'audio/mp4', { purpose: 'track', durationSec: 60, sizeBytes })
);
const tracks = ['full', 'backing'].map((kind, index) =>
  row('tracks', { kind, numberId: number.id, fileId: audio[index].id, durationSec: 60 })
);
const music = { numbers: [number], tracks, files: audio };

const api = {
  'POST /files/addresses': ({ body }) =>
    body.fileIds.map((fileId) => ({
      fileId,
      content: `/media/${fileId}`,
      thumbnail: `/small/${fileId}`,
      expiresAt: '2999-01-01T00:00:00Z',
    })),
};

const latest = (factory) => factory.mock.results.at(-1).value;
const report = (status) => settle(() => latest(createAudioPlayer).report(status));
const native = (type) => waitFor(() => screen.UNSAFE_getAllByType(type).at(-1));
const copies = () => new Directory(Paths.document, 'offline').list().map(({ size }) => size);

/** Answers each download with as many bytes as its range asks for. */
const serveDownloads = () =>
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, target, { headers }) => {
    const [from, to] = headers.Range?.match(/\d+/g) ?? [0, 899];
    target.write(new Uint8Array(to - from + 1));
    return target;
  });

afterEach(() => jest.clearAllMocks());

test('with camera and photos refused, the reason shows and a file still uploads from disk', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation((url, { onProgress }) => {
    onProgress({ bytesSent: 40, totalBytes: 100 });
    return new Promise(() => {});
  });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
  getDocumentAsync.mockResolvedValueOnce({
    assets: [
      { name: 'План.pdf', size: 100, mimeType: 'application/pdf', uri: 'file:///mock/cache/1.pdf' },
      { name: 'Run.mov', size: LIMITS.uploadBytes + 1, uri: 'file:///mock/cache/2.mov' },
    ],
  });
  await renderApp({ path: 'files', role: 'cast' });
  await press('Upload');
  await press('Take a photo');
  await screen.findByText(/not allowed to use the camera/);
  await press('From photos');
  await screen.findByText(/not allowed to see your photos/);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  await press('From files');
  await screen.findByText('Left out: Run.mov');
  await press('Crew', 'checkbox');
  await press('Upload 1 file');
  await screen.findByText('Uploading, 40%');
  const [[url, options]] = upload.mock.calls;
  expect([url, upload.mock.contexts[0].uri]).toEqual([
    `${API_URL}/files`,
    'file:///mock/cache/1.pdf',
  ]);
  expect(options).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    headers: { Authorization: 'Bearer token' },
    parameters: { productionId: PRODUCTION_ID, name: 'План.pdf', allowedRoles: '["crew"]' },
  });
  await press('Cancel План.pdf');
  expect(options.signal.aborted).toBe(true);
});

test('an archived production promises no music to come', async () => {
  const productions = [row('productions', { id: PRODUCTION_ID, name: 'Dark', archived: true })];
  await renderApp({ path: 'music', rows: { productions } });
  expect(await screen.findByText(/archived with no music/)).toBeOnTheScreen();
});

test('a filmed video, which has no name, takes that of its file', async () => {
  const filmed = { uri: 'file:///mock/cache/clip.mov', fileName: null, fileSize: 2048 };
  ImagePicker.launchCameraAsync.mockResolvedValueOnce({ assets: [filmed] });
  await renderApp({ path: 'files' });
  await press('Upload');
  await press('Film a video');
  await screen.findByText('2 KB · clip.mov');
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: ['videos'] });
});

test('pictures, videos and PDFs open in their native views, and a file is shared under its name', async () => {
  serveDownloads();
  NativeModules.ReactNativeBlobUtil = {};
  const files = [
    fileRow('1.jpg', 'image/jpeg', { hasThumbnail: true }),
    fileRow('2.mp4', 'video/mp4'),
    fileRow('3/4 plan.pdf', 'application/pdf'),
  ];
  await renderApp({ path: 'files', rows: { files }, api });
  await waitFor(() => expect(createVideoPlayer).toHaveBeenCalled());
  await settle(() => latest(createVideoPlayer).emit('statusChange', { status: 'readyToPlay' }));
  expect(latest(createVideoPlayer).release).toHaveBeenCalled();
  expect(screen.UNSAFE_getAllByType('ExpoImage')).toHaveLength(2);

  await press(/^1\.jpg/);
  await waitFor(() =>
    expect(screen.getByLabelText('1.jpg').props.source).toBe(`${API_URL}/media/${files[0].id}`)
  );
  await press('Next file');
  await native('VideoView');
  expect(createVideoPlayer).toHaveBeenLastCalledWith(`${API_URL}/media/${files[1].id}`);
  await press('Next file');
  const { source, trustAllCerts } = (await native('Pdf')).props;
  expect([trustAllCerts, new File(source.uri).size]).toEqual([false, 900]);

  await press('File options');
  await press('Share');
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*\/3_4%20plan\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' })
  );
  await press('Previous file');
  expect(new File(source.uri).exists).toBe(false);
});

test('a track plays locked and on silent, slows at pitch, turns exactly at B and switches in place', async () => {
  await renderApp({ path: `numbers/${number.id}`, role: 'cast', rows: music, api });
  await press('Play');
  await report({ isLoaded: true, duration: 60 });
  const player = latest(createAudioPlayer);
  expect(player.playing).toBe(true);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  expect(player.setActiveForLockScreen.mock.calls[0].slice(0, 2)).toEqual([
    true,
    { title: 'Opening', artist: 'Full', albumTitle: 'The Test Piece' },
  ]);

  await press('Slower');
  await report({ currentTime: 20 });
  await press('A–B', 'switch');
  await report({ currentTime: 30 });
  expect(player.seekTo).toHaveBeenLastCalledWith(20, 0, 0);

  await report({ currentTime: 24 });
  await press(/^Backing/);
  await report({ isLoaded: true });
  expect(player).toMatchObject({
    source: { uri: `${API_URL}/media/${audio[1].id}` },
    currentTime: 24,
    playing: true,
  });
  expect(player.setPlaybackRate).toHaveBeenLastCalledWith(0.95, 'high');

  await report({ playing: false });
  await screen.findByRole('button', { name: 'Play' });
  await report({ error: 'Source error' });
  await screen.findByText(/could not be played/);
});

test('a download resumes after a failure, plays from the disk, and goes on signing out', async () => {
  const download = serveDownloads();
  const serve = download.getMockImplementation();
  download
    .mockImplementationOnce(serve)
    .mockRejectedValueOnce(new Error('The network connection was lost'));
  backoffMs.mockReturnValueOnce(0);
  const unanswered = { 'POST …/download-choices': () => new Promise(() => {}) };
  const { services } = await renderApp({
    path: 'music',
    role: 'cast',
    rows: music,
    api: unanswered,
  });
  await press('Download all for offline', 'switch');
  await screen.findByText('Downloaded');
  expect(copies()).toEqual([1.5 * MB, 900]);
  const ranges = download.mock.calls
    .filter(([url]) => url.includes(audio[0].id))
    .map(([, , { headers }]) => headers.Range);
  expect(ranges).toEqual(['bytes=0-1048575', 'bytes=1048576-1572863', 'bytes=1048576-1572863']);

  await press('Play Opening');
  expect(latest(createAudioPlayer).source.uri).toMatch(/^file:.*\.m4a$/);
  await screen.findByRole('button', { name: 'Open the player for Opening' });

  await settle(() => services.socket.emit('signedOut'));
  await waitFor(() => expect(copies()).toEqual([]));
  expect(latest(createAudioPlayer).clearLockScreenControls).toHaveBeenCalled();
  expect(latest(createAudioPlayer).release).toHaveBeenCalled();
});

test('a track passes between stream and download in place, and says why it stops', async () => {
  serveDownloads();
  const { services } = await renderApp({ path: `numbers/${number.id}`, rows: music, api });
  await press('Play');
  await report({ isLoaded: true, duration: 60 });
  await press('Download for offline', 'switch');
  await screen.findByText(/^Downloaded/);
  await report({ currentTime: 12 });

  await report({ error: 'Source error' });
  await report({ isLoaded: true });
  expect(latest(createAudioPlayer)).toMatchObject({
    source: { uri: expect.stringMatching(/^file:/) },
    currentTime: 12,
    playing: true,
  });

  await press('Download for offline', 'switch');
  await report({ isLoaded: true });
  expect(latest(createAudioPlayer)).toMatchObject({
    source: { uri: `${API_URL}/media/${audio[0].id}` },
    currentTime: 12,
    playing: true,
  });

  await deleteElsewhere(services, 'tracks', tracks[0]);
  expect(await screen.findByText(/^“Opening” stopped/)).toBeOnTheScreen();
});

test('a track that is restricted while its new audio uploads stays restricted', async () => {
  let finish;
  jest
    .spyOn(File.prototype, 'upload')
    .mockImplementation(() => new Promise((resolve) => (finish = resolve)));
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ name: 'new.m4a', size: 900, uri: 'file:///mock/cache/new.m4a' }],
  });
  const fresh = fileRow('new.m4a', 'audio/mp4', { purpose: 'track', durationSec: 45 });
  await renderApp({ path: `numbers/${number.id}`, rows: { ...music, files: [...audio, fresh] } });
  await press('Options for Full');
  await press(/^Replace audio/);
  await press('Options for Full');
  await press(/^Who can see it/);
  await press('Musician', 'checkbox');
  await press('Save');

  await settle(() => finish({ status: 201, body: JSON.stringify(fresh) }));
  await press('Options for Full');
  await screen.findByText('new.m4a');
  expect(screen.getByRole('button', { name: /^Who can see it/ })).toHaveTextContent(
    /Musician only/
  );
});
