import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import type { Asset } from '#contract';
import { AssetImage } from '@/components/assets/asset-image';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useProductNames } from '@/hooks/use-projects';
import { useRoom } from '@/hooks/use-room';
import { radii, space } from '@/theme';
import { moved } from '@/utils/lists';

interface PageOrderProps {
  pictures: Asset[];
  coverId: string;
  onReorder: (ids: string[]) => void;
  onCover: (id: string) => void;
}

export function PageOrder({ pictures, coverId, onReorder, onCover }: PageOrderProps) {
  const ids = pictures.map(({ id }) => id);
  const productOf = useProductNames();
  const { narrow } = useRoom();

  return pictures.map((picture, index) => {
    const place = index + 1;
    const isCover = picture.id === coverId;
    return (
      <Card key={picture.id} style={styles.row}>
        <View>
          <AssetImage asset={picture} label={productOf(picture)} style={styles.picture} />
          <View style={styles.place}>
            <Badge label={isCover ? 'Cover' : String(place)} />
          </View>
        </View>
        <View style={styles.words}>
          {!narrow && (
            <Text variant="label" colour="body" numberOfLines={3}>
              {productOf(picture)}
            </Text>
          )}
        </View>
        <IconButton
          icon={Star}
          label={`Make picture ${place} the cover`}
          selected={isCover}
          onPress={() => onCover(picture.id)}
        />
        <IconButton
          icon={ArrowUp}
          label={`Move picture ${place} earlier`}
          disabled={index === 0}
          onPress={() => onReorder(moved(ids, index, index - 1))}
        />
        <IconButton
          icon={ArrowDown}
          label={`Move picture ${place} later`}
          disabled={place === ids.length}
          onPress={() => onReorder(moved(ids, index, index + 1))}
        />
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: space.sm,
    borderRadius: radii.row,
  },
  picture: { width: 60, height: 60, borderRadius: radii.control },
  place: { position: 'absolute', left: -2, bottom: -2 },
  words: { flex: 1, paddingLeft: 6 },
});
