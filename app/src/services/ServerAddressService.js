export const releaseServerAddress = () => process.env.EXPO_PUBLIC_API_URL;
