import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countField, listingParts, listingRules, splitTags, type Marketplace } from '#contract';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { colours, radii, space } from '@/theme';
import { copyText } from '@/utils/device/clipboard';

import { Counter } from './counter';

/** A marketplace has a field for each part, so each part copies by itself. */
export function Listing({ text, marketplace }: { text: string; marketplace: Marketplace }) {
  const { title, bullets, tags } = listingParts(text);
  const rules = listingRules[marketplace];
  const tagCounter = rules.tags.total ? (
    <Counter {...countField(tags, rules.tags.total)} />
  ) : (
    <Counter used={splitTags(tags, marketplace).length} limit={rules.tags.max} unit="tags" />
  );

  return (
    <>
      <Part name="Title" text={title} counter={<Counter {...countField(title, rules.title)} />} />
      {marketplace === 'amazon' ? (
        // Amazon alone has a field for each bullet.
        bullets.map((bullet, index) => (
          <Part
            key={index}
            name={`Bullet ${index + 1}`}
            text={bullet}
            counter={<Counter {...countField(bullet, rules.bullets)} />}
          />
        ))
      ) : (
        <Part name="Bullets" text={bullets.map((bullet) => `• ${bullet}`).join('\n')} />
      )}
      <Part name="Tags" text={tags} counter={tagCounter} />
    </>
  );
}

function Part({ name, text, counter }: { name: string; text: string; counter?: ReactNode }) {
  if (!text) return null;
  return (
    <View style={styles.part}>
      <View style={styles.head}>
        <Text variant="label">{name}</Text>
        <View style={styles.counter}>{counter}</View>
        <IconButton
          quiet
          icon={Copy}
          label={`Copy ${name.toLowerCase()}`}
          onPress={() => copyText(text)}
        />
      </View>
      <Text selectable>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  part: {
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    borderRadius: radii.control,
    backgroundColor: colours.deep,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: -space.xs,
    marginRight: -space.md,
  },
  counter: { flex: 1 },
});
