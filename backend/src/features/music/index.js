export default function createMusicFeature() {
  return {};
}
