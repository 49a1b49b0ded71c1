export default function createScriptsFeature() {
  return {};
}
