import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { hasStatus, messageOf } from '@/api/errors';
import { colours, space } from '@/theme';

import { Button, type Action } from './button';
import { IconWell } from './icon-well';
import { SpokenText, Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  colour?: string;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, colour, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconWell icon={icon} colour={colour} />
      <Text variant="title" role="heading" centred>
        {title}
      </Text>
      {!!message && (
        <Text variant="small" centred style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button kind="secondary" style={styles.action} {...action} />}
    </View>
  );
}

export function LoadingState({ label }: { label?: string }) {
  return (
    <View style={styles.state}>
      <ActivityIndicator size={32} accessibilityLabel="Loading" />
      {!!label && (
        <SpokenText variant="small" centred>
          {label}
        </SpokenText>
      )}
    </View>
  );
}

function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <EmptyState
      icon={CircleAlert}
      colour={colours.error}
      title="That didn't load"
      message={messageOf(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; isPaused: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows what is known, even if stale; otherwise says why there is nothing to show. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  const deletedSince = hasStatus(query.error, 404);
  if (query.data !== undefined && !deletedSince) return children(query.data);
  if (query.isPaused) {
    return (
      <EmptyState
        icon={CloudOff}
        title="Not on this device yet"
        message="This will load as soon as you are back online."
      />
    );
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.section,
  },
  message: { maxWidth: 300 },
  action: { minWidth: 160, marginTop: space.sm },
});
