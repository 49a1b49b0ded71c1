export default function createFilesFeature() {
  return {};
}
