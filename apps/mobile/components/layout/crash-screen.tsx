import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { queryClient } from '@/api/query-client';
import { EmptyState } from '@/components/ui/states';
import { colours } from '@/theme';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const startAgain = () => {
    // In case it was something in the cache that could not be shown.
    queryClient.clear();
    void retry();
  };
  return (
    <View style={styles.page}>
      <EmptyState
        icon={CircleAlert}
        colour={colours.error}
        title="Something went wrong"
        message="Your products and credits are safe on the server."
        action={{ label: 'Try again', onPress: startAgain }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colours.page } });
