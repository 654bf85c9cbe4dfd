import { useState } from 'react';
import type { z } from 'zod';

interface ValidatedField {
  value: string;
  error: string | undefined;
  setValue: (value: string) => void;
  /** Calls `onValid` with the parsed value, or sets `error` to the schema's first message. */
  submitValue: () => void;
}

export function useValidatedField(
  schema: z.ZodType<string>,
  initialValue: string,
  onValid: (value: string) => void,
): ValidatedField {
  const [{ value, error }, setState] = useState<{ value: string; error?: string }>({ value: initialValue });
  return {
    value,
    error,
    setValue: (nextValue) => setState({ value: nextValue }),
    submitValue: () => {
      const result = schema.safeParse(value);
      if (result.success) onValid(result.data);
      else setState({ value, error: result.error.issues[0]?.message });
    },
  };
}
