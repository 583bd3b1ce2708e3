import { Stack } from 'expo-router';

/** iOS 26 goes back on a swipe from anywhere, which would take the drags that crop and brush. */
export const stackOptions = { headerShown: false, fullScreenGestureEnabled: false };

/** One stack for the drawer and the tools: a browser's Back loses its way between two. */
export function SellerNavigator() {
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Screen name="(menu)" />
      {/* A crop's corner lies where the swipe from the edge begins. */}
      <Stack.Screen name="capture/crop" options={{ gestureEnabled: false }} />
    </Stack>
  );
}
