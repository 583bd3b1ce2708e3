import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Aperture from 'lucide-react-native/icons/aperture';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PenLine from 'lucide-react-native/icons/pen-line';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { costs, type ProjectDetail } from '#contract';
import { Columns } from '@/components/ui/columns';
import { IconWell } from '@/components/ui/icon-well';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TravellingBorder } from '@/components/ui/travelling-border';
import { useProduct } from '@/hooks/use-product';
import { colours, glow, radii, space, textScales } from '@/theme';
import { creditsText } from '@/utils/format';
import { projectPath, type ProjectPage } from '@/utils/navigation';

interface Tool {
  page: ProjectPage;
  name: string;
  icon: LucideIcon;
  price: string;
  needsCutout?: boolean;
}

const tools: Tool[] = [
  {
    page: 'studio',
    name: 'Studio',
    icon: Aperture,
    price: creditsText(costs.studio),
    needsCutout: true,
  },
  {
    page: 'campaign',
    name: 'Campaign',
    icon: UserRound,
    price: `${costs.campaignPose} a pose`,
    needsCutout: true,
  },
  { page: 'copy', name: 'Copy', icon: PenLine, price: creditsText(costs.copy), needsCutout: true },
  { page: 'grid', name: 'Grid video', icon: LayoutGrid, price: creditsText(costs.grid) },
  { page: 'pro-video', name: 'Pro video', icon: Clapperboard, price: creditsText(costs.proVideo) },
  { page: 'ad', name: 'Ad creative', icon: Megaphone, price: 'Free' },
];

const LARGE_TEXT = 1.2;

export function ToolGrid({ project }: { project: ProjectDetail }) {
  const noProduct = useProduct(project.sourceAssetId).data?.state === 'noProduct';
  const { fontScale } = useWindowDimensions();

  return (
    <Columns count={fontScale > LARGE_TEXT ? 2 : 3} gap={space.sm}>
      {tools.map(({ page, name, icon, price, needsCutout }) => {
        const featured = page === 'studio' && !noProduct;
        return (
          <Touchable
            key={page}
            label={`${name}, ${price}`}
            disabled={needsCutout && noProduct}
            onPress={() => router.push(projectPath(project.id, page))}
          >
            <TravellingBorder active={featured} radius={radii.card}>
              <View style={styles.tile}>
                <IconWell icon={icon} size={48} colour={featured ? colours.accent : colours.body} />
                <Text
                  variant="label"
                  colour="title"
                  centred
                  maxFontSizeMultiplier={textScales.titles}
                  style={[styles.name, featured && glow]}
                >
                  {name}
                </Text>
                <Text variant="caption" centred>
                  {price}
                </Text>
              </View>
            </TravellingBorder>
          </Touchable>
        );
      })}
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingHorizontal: space.xs, paddingVertical: space.md },
  name: { marginTop: space.sm, fontSize: 14 },
});
