export default function createShowFeature() {
  return {};
}
