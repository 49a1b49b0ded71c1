export default function createCallTimesFeature() {
  return {};
}
