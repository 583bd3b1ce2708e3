import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SIGNUP_GRANT } from '#contract';
import { Haze } from '@/components/layout/haze';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { PageTitle } from '@/components/ui/page-title';
import { Text } from '@/components/ui/text';
import { useSignIn } from '@/hooks/use-session';
import { colours, MAX_CONTENT_WIDTH, space } from '@/theme';

import { Artwork } from './artwork';
import { RecoverDialog } from './recover-dialog';
import { ServerChoice } from './server-choice';

export function SignInScreen() {
  const signIn = useSignIn();
  const [recovering, setRecovering] = useState(false);

  return (
    <View style={styles.page}>
      <Haze />
      <SafeAreaView role="main" style={styles.column}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <PageTitle capitals="Ai Product" script="Photo" />
          <Artwork />
          <View style={styles.words}>
            <Text variant="heading" centred>
              One photo. A&nbsp;whole&nbsp;shoot.
            </Text>
            <Text colour="label" centred>
              Studio images, films and shop text from a single photo of your product.
            </Text>
          </View>
          <View style={styles.actions}>
            <ErrorNotice error={signIn.error} />
            <Button
              label={signIn.isError ? 'Retry' : 'Sign in'}
              busy={signIn.isPending}
              onPress={signIn.mutate}
            />
            <Text variant="caption" centred>
              No email or password. New accounts get {SIGNUP_GRANT} free credits.
            </Text>
            <View>
              <Button
                kind="quiet"
                label="Use a recovery code"
                onPress={() => setRecovering(true)}
              />
              <ServerChoice onChange={signIn.reset} />
            </View>
          </View>
        </ScrollView>
      </SafeAreaView>
      <RecoverDialog visible={recovering} onClose={() => setRecovering(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: { flexGrow: 1, gap: space.md, padding: space.gutter, paddingTop: space.section },
  words: { gap: space.sm, paddingHorizontal: space.sm },
  actions: { gap: space.md, marginTop: space.sm },
});
