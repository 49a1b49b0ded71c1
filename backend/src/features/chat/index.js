export default function createChatFeature() {
  return {};
}
