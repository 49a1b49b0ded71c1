export default function createCueSheetsFeature() {
  return {};
}
