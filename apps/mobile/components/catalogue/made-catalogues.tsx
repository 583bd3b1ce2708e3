import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Catalogue } from '#contract';
import { IconWell } from '@/components/ui/icon-well';
import { ListRow } from '@/components/ui/list-row';
import { MoreButton } from '@/components/ui/more-button';
import { EmptyState, QueryState } from '@/components/ui/states';
import { useCatalogues } from '@/hooks/use-catalogues';
import { space } from '@/theme';
import { relativeDate } from '@/utils/format';
import { counted } from '@/utils/words';

import { CatalogueSheet } from './catalogue-sheet';

export function MadeCatalogues({ onNew }: { onNew: () => void }) {
  const catalogues = useCatalogues();
  const [opened, setOpened] = useState<Catalogue>();
  return (
    <QueryState query={catalogues}>
      {(made) =>
        made.length === 0 ? (
          <EmptyState
            icon={BookOpen}
            title="No catalogues yet"
            message="Turn your pictures into a PDF lookbook for buyers."
            action={{ label: 'Choose pictures', onPress: onNew }}
          />
        ) : (
          <View style={styles.list}>
            {made.map((catalogue) => (
              <ListRow
                key={catalogue.id}
                title={catalogue.title}
                subtitle={`${counted(catalogue.assetIds.length, 'picture')} · ${relativeDate(catalogue.createdAt)}`}
                leading={<IconWell icon={BookOpen} size={42} />}
                onPress={() => setOpened(catalogue)}
              />
            ))}
            <MoreButton label="Show older" pages={catalogues} />
            {opened && <CatalogueSheet catalogue={opened} onClose={() => setOpened(undefined)} />}
          </View>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({ list: { gap: space.md } });
