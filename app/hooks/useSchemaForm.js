import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * A react-hook-form that checks with a zod schema. `form.submit(save)` makes a button's action: it passes the parsed
 * values to `save`, and puts whatever the server refuses beside its field, with the typed input kept.
 */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  const submit = (save) => () =>
    form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (error) {
        const refused = Object.entries(error.fields ?? {}).filter(([name]) => form.getValues(name) !== undefined);
        if (refused.length === 0) throw error;
        refused.forEach(([name, message], index) => form.setError(name, { message }, { shouldFocus: index === 0 }));
      }
    })();

  return { ...form, submit };
}
