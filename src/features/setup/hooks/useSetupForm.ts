import { useRef, useState } from 'react';
import { z } from 'zod';

import { MAX_NOTE_LENGTH } from '@/src/chemistry/limits';
import { structureNameSchema } from '@/src/storage/structureName';

const formSchema = z
  .object({
    name: structureNameSchema,
    note: z.string().trim().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`),
  })
  .partial();

/** A form has the fields that its initial values have. */
export type SetupFormValues = z.infer<typeof formSchema>;

type FieldName = keyof SetupFormValues;

/** `message` is for the user. */
export type SubmitResult = { ok: true } | { ok: false; message: string };

export interface SetupFormOptions<Values extends SetupFormValues> {
  initialValues: Values;
  /** Receives valid, trimmed values. */
  onSubmit: (values: Values) => Promise<SubmitResult>;
  onClose: () => void;
}

/** The form closes after a successful submit. A refusal's message goes beside its first field. */
export function useSetupForm<Values extends SetupFormValues>(options: SetupFormOptions<Values>) {
  const [values, setValues] = useState(options.initialValues);
  const [errors, setErrors] = useState<Partial<Record<FieldName, string>>>({});
  const isSubmitting = useRef(false);

  function changeField(fieldName: FieldName, text: string): void {
    setValues(previous => ({ ...previous, [fieldName]: text }));
    setErrors({});
  }

  async function submitForm(): Promise<void> {
    const parsed = formSchema.safeParse(values);
    if (!parsed.success) {
      const { name, note } = z.flattenError(parsed.error).fieldErrors;
      setErrors({ name: name?.[0], note: note?.[0] });
      return;
    }
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    const result = await options.onSubmit({ ...values, ...parsed.data });
    isSubmitting.current = false;
    if (result.ok) {
      options.onClose();
    } else {
      setErrors(values.name === undefined ? { note: result.message } : { name: result.message });
    }
  }

  return { values, errors, changeField, submitForm };
}
