import { Stack } from 'expo-router';

export function ToolNavigator() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
