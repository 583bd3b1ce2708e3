import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import { ScrollView, StyleSheet } from 'react-native';

import type { Asset, AssetKind } from '#contract';
import { Pill } from '@/components/ui/pills';
import { useRoom } from '@/hooks/use-room';
import { space } from '@/theme';
import { projectPath, type ProjectPage } from '@/utils/navigation';

interface Step {
  label: string;
  icon: LucideIcon;
  page: ProjectPage;
  from: AssetKind[];
}

const steps: Step[] = [
  { label: 'Edit card', icon: Pencil, page: 'ad', from: ['adCard'] },
  { label: 'Write copy', icon: PenLine, page: 'copy', from: ['source', 'image'] },
  { label: 'Ad card', icon: Megaphone, page: 'ad', from: ['source', 'image'] },
  { label: 'Film', icon: Clapperboard, page: 'pro-video', from: ['source', 'image', 'adCard'] },
];

/** The tools that can start from this picture. */
export function NextSteps({ asset }: { asset: Asset }) {
  const { narrow } = useRoom();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.shelf}
      contentContainerStyle={styles.pills}
    >
      {steps
        .filter(({ from }) => from.includes(asset.kind))
        .map(({ label, icon, page }) => (
          <Pill
            key={label}
            label={label}
            icon={narrow ? undefined : icon}
            style={styles.pill}
            onPress={() => router.push(projectPath(asset.projectId, page, asset.id))}
          />
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  shelf: { flexGrow: 0 },
  pill: { paddingHorizontal: space.md },
  pills: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
  },
});
