import { PROJECT_NAME_LIMIT, projectNameSchema } from '#contract';
import { Field } from '@/components/ui/field';

interface NameFieldProps {
  name: string;
  /** An empty name is an error only once the seller has tried to send it. */
  tried: boolean;
  onChange: (name: string) => void;
  onSubmit: () => void;
}

export function NameField({ name, tried, onChange, onSubmit }: NameFieldProps) {
  const problem = projectNameSchema.safeParse(name).error?.issues[0].message;
  return (
    <Field
      label="Product name"
      placeholder="Linen tote"
      hint="Saved pictures and films are named after it."
      value={name}
      limit={PROJECT_NAME_LIMIT}
      error={tried || name.trim() ? problem : undefined}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      autoFocus
      enterKeyHint="done"
    />
  );
}
