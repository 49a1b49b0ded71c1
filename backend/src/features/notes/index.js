export default function createNotesFeature() {
  return {};
}
