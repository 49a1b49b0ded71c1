export default function createBookFeature() {
  return {};
}
