// Stand-ins for the native halves of the file and media libraries. expo-file-system ships its own,
// which keeps files in memory. A picker is cancelled unless a test gives it an answer.
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

jest.mock('expo-audio', () => {
  const { AudioPlayer } = jest.requireActual('./nativePlayers.js');
  return {
    createAudioPlayer: jest.fn((source) => new AudioPlayer(source)),
    setAudioModeAsync: jest.fn(async () => {}),
  };
});

jest.mock('expo-video', () => {
  const { useState } = jest.requireActual('react');
  const { VideoPlayer } = jest.requireActual('./nativePlayers.js');
  const createVideoPlayer = jest.fn(() => new VideoPlayer());
  return {
    createVideoPlayer,
    useVideoPlayer: (source) => useState(() => createVideoPlayer(source))[0],
    VideoView: 'VideoView',
  };
});

jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('react-native-pdf', () => ({ __esModule: true, default: 'Pdf' }));
