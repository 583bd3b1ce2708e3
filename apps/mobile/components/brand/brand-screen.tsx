import { useState } from 'react';

import { brandLimits, nearestTone, tones } from '#contract';
import { Footer } from '@/components/layout/footer';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { ErrorNotice } from '@/components/ui/notice';
import { Pill, PillRow } from '@/components/ui/pills';
import { Section } from '@/components/ui/section';
import { QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useBrand, useSaveBrand } from '@/hooks/use-brand';
import { useOnline } from '@/hooks/use-online';
import { useUnloadWarning } from '@/hooks/use-page';
import { showToast } from '@/store/toast';
import { fieldErrors } from '@/utils/field-errors';
import { toggled } from '@/utils/lists';
import { capitalised } from '@/utils/words';

import { BrandColours } from './brand-colours';
import { effectOfNotes, formOf, readBrand, splitToneWords, type BrandForm } from './brand-form';
import { FontPicker } from './font-picker';

export function BrandScreen() {
  const brand = useBrand();
  const saving = useSaveBrand();
  const online = useOnline();
  // The drawer keeps this screen mounted, so unsaved changes are still here on coming back.
  const [draft, setDraft] = useState<BrandForm>();
  useUnloadWarning(draft !== undefined);
  const changed = draft && readBrand(draft).data;

  const save = () =>
    changed &&
    saving.mutate(changed, {
      onSuccess: () => {
        setDraft((now) => (now === draft ? undefined : now));
        showToast('Saved');
      },
    });

  const footer = brand.data && (
    <Footer>
      <ErrorNotice error={saving.error} />
      <Button label="Save" busy={saving.isPending} disabled={!changed || !online} onPress={save} />
    </Footer>
  );
  return (
    <Screen title="Brand" script="memory" leading="menu" footer={footer}>
      <QueryState query={brand}>
        {(saved) => <BrandFields form={draft ?? formOf(saved)} onChange={setDraft} />}
      </QueryState>
    </Screen>
  );
}

function BrandFields({ form, onChange }: { form: BrandForm; onChange: (form: BrandForm) => void }) {
  const change = (changes: Partial<BrandForm>) => onChange({ ...form, ...changes });
  const errors = fieldErrors(readBrand(form).error);
  const toneWords = splitToneWords(form.toneWords);

  return (
    <>
      <Text variant="small">
        Set once, used in everything you make. A choice made in a tool wins.
      </Text>
      <Field
        label="Brand name"
        hint="Named in your copy and printed on catalogues."
        value={form.name}
        limit={brandLimits.name}
        error={errors.name}
        autoCapitalize="words"
        onChangeText={(name) => change({ name })}
      />
      <Section title="Voice">
        <PillRow>
          {tones.map((tone) => (
            <Pill
              key={tone}
              role="checkbox"
              label={capitalised(tone)}
              selected={toneWords.includes(tone)}
              onPress={() => change({ toneWords: toggled(toneWords, tone).join(', ') })}
            />
          ))}
        </PillRow>
        <Field
          label="Tone words"
          placeholder="Or your own: calm, honest"
          hint={`Your copy will sound ${nearestTone(toneWords)}.`}
          value={form.toneWords}
          error={errors.toneWords}
          autoCapitalize="none"
          onChangeText={(line) => change({ toneWords: line })}
        />
      </Section>
      <Section
        title="Colours"
        hint={`Up to ${brandLimits.colours}. They join Studio's swatches and colour ad cards and catalogues. The first tints a set's wall.`}
      >
        <BrandColours colours={form.colours} onChange={(colours) => change({ colours })} />
      </Section>
      <Field
        label="Visual notes"
        multiline
        placeholder="Warm, minimal, pale wood"
        hint={
          effectOfNotes(form.visualNotes) ??
          'Words such as warm, dark, minimal or marble light the sets and choose the suggested backdrop.'
        }
        value={form.visualNotes}
        limit={brandLimits.visualNotes}
        error={errors.visualNotes}
        onChangeText={(visualNotes) => change({ visualNotes })}
      />
      <Section title="Font" hint="For ad cards and catalogues.">
        <FontPicker value={form.fontFamily} onChange={(fontFamily) => change({ fontFamily })} />
      </Section>
    </>
  );
}
