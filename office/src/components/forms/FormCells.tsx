import { formTitle, type Form } from '@triplicate/domain/forms/form';
import type { ReactNode } from 'react';
import { Td } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { useFormats } from '@/hooks/useFormats';

interface Props {
  form: Pick<Form, 'id' | 'name' | 'number' | 'summary'>;
  /** Pills, beside the title. */
  children?: ReactNode;
}

export function FormCell({ form, children }: Props) {
  return (
    <Td>
      <div className="flex flex-wrap items-center gap-2">
        <TextLink to={`/forms/${form.id}`}>{formTitle(form)}</TextLink>
        {children}
      </div>
      <p className="max-w-52 truncate text-xs text-secondary xl:max-w-80">{form.summary}</p>
    </Td>
  );
}

export function SentCell({ by, at }: { by: string; at: string | null }) {
  const formats = useFormats();

  return (
    <Td>
      {by}
      <p className="whitespace-nowrap text-xs text-secondary">{formats.instant(at)}</p>
    </Td>
  );
}
