import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { jot } from '@/store/copy-desk';

import { languageName, type CardStack } from './cards';

/** Steps through what has been written for one card. */
export function CardVersions({ versions, shown }: CardStack) {
  const oldestFirst = [...versions].reverse();
  const index = oldestFirst.indexOf(shown);
  const mixed = versions.some(({ language }) => language !== shown.language);
  const notes = [
    mixed && languageName(shown.language),
    shown.editedText !== null && 'Edited by you',
  ].filter(Boolean);
  const caption = notes.length > 0 && (
    <Text variant="caption" centred={versions.length > 1}>
      {notes.join(' · ')}
    </Text>
  );
  if (versions.length === 1) return caption;

  return (
    <Stepper
      noun="version"
      index={index}
      count={versions.length}
      onChange={(chosen) => jot('shown', versions[0].id, oldestFirst[chosen].id)}
    >
      <Text variant="label" centred>
        Version {index + 1} of {versions.length}
      </Text>
      {caption}
    </Stepper>
  );
}
