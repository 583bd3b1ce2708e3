import { Stack } from 'expo-router';

/** iOS 26 goes back on a swipe from anywhere, which would take the drags that crop and brush. */
export const stackOptions = { headerShown: false, fullScreenGestureEnabled: false };

export function ToolNavigator() {
  return <Stack screenOptions={stackOptions} />;
}
