export default function createReportsFeature() {
  return {};
}
