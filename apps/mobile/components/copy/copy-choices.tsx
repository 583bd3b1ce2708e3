import {
  copyLanguages,
  copyOutputs,
  factsKeptAsTyped,
  listingRules,
  marketplaces,
  type CopyOutput,
  type Facts,
} from '#contract';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { Pill, PillGroup, PillRow } from '@/components/ui/pills';
import { Section } from '@/components/ui/section';
import { useServerInfo } from '@/hooks/use-server-info';
import { chooseCopy, useCopyDesk } from '@/store/copy-desk';
import { toggled } from '@/utils/lists';
import { listed } from '@/utils/words';

import { factNames } from './facts-form';

const outputNames: Record<CopyOutput, string> = {
  description: 'Description',
  seo: 'SEO title + keywords',
  social: '4 social posts',
  marketplace: 'Marketplace listing',
};

const marketplaceOptions = marketplaces.map((value) => ({
  value,
  label: listingRules[value].name,
}));
const languageOptions = copyLanguages.map(({ code, name }) => ({
  value: code as string,
  label: name,
}));

export function CopyChoices({ facts }: { facts: Facts }) {
  const { outputs, language, otherLanguage, marketplace } = useCopyDesk((desk) => desk.choices);
  const anyLanguage = useServerInfo().data?.largerModel;
  const untranslated = anyLanguage ? [] : factsKeptAsTyped(facts, language);

  return (
    <>
      <Section title="Write">
        <PillRow>
          {copyOutputs.map((output) => (
            <Pill
              key={output}
              role="checkbox"
              label={outputNames[output]}
              selected={outputs.includes(output)}
              onPress={() => chooseCopy({ outputs: toggled(outputs, output) })}
            />
          ))}
        </PillRow>
      </Section>
      {outputs.includes('marketplace') && (
        <Section title="Marketplace">
          <PillGroup
            fill
            label="Marketplace"
            options={marketplaceOptions}
            value={marketplace}
            onChange={(chosen) => chooseCopy({ marketplace: chosen })}
          />
        </Section>
      )}
      <Section title="Language">
        <PillGroup
          label="Language"
          options={languageOptions}
          value={otherLanguage.trim() ? undefined : language}
          onChange={(chosen) => chooseCopy({ language: chosen, otherLanguage: '' })}
        />
        {anyLanguage && (
          <Field
            label="Another language"
            placeholder="e.g. Polish"
            value={otherLanguage}
            onChangeText={(typed) => chooseCopy({ otherLanguage: typed })}
          />
        )}
        {untranslated.length > 0 && (
          <Notice
            message={`Not translated: ${listed(untranslated.map((name) => factNames[name].toLowerCase()))}. Your words stay as you typed them.`}
          />
        )}
      </Section>
    </>
  );
}
