import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { useSession } from '@/contexts/SessionContext';

/** The stored draft under `key`, kept current. Change it through `useSession().drafts`. */
export function useDraft<Value>(key: string): Value | undefined {
  return useStore(useSession().drafts.state, (drafts) => drafts[key]) as Value | undefined;
}

interface DraftFormOptions<Input extends FieldValues, Output extends FieldValues> {
  /** Must not change while the form is mounted: give the component a React `key` instead. */
  draftKey: string;
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
}

/** A form that starts from its stored draft and saves it at each change. Pass `draftKey` on to `useWrite`. */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues>({
  draftKey,
  schema,
  defaultValues,
}: DraftFormOptions<Input, Output>) {
  const { drafts } = useSession();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...defaultValues, ...drafts.get<Input>(draftKey) },
  });

  useEffect(() => {
    // The subscription also fires for validation and submission, which must not bring a submitted draft back.
    let savedJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        if (json === savedJson) return;
        savedJson = json;
        void drafts.save(draftKey, values);
      },
    });
  }, [draftKey, drafts, form]);

  return form;
}
