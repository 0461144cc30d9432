import type { CompanySettings } from '@triplicate/domain/company/settings';
import { Controller, useFormContext, useFormState } from 'react-hook-form';
import { Card } from '@/components/Card';
import { Input, TextArea } from '@/components/Fields';
import { LogoField } from './LogoField';

export function LetterheadCard() {
  const { control, register } = useFormContext<CompanySettings>();
  const { errors } = useFormState({ control });

  return (
    <Card title="Letterhead">
      <div className="grid gap-5 sm:grid-cols-[minmax(0,1fr)_15rem]">
        <div className="space-y-4">
          <Input label="Company name" required error={errors.name?.message} {...register('name')} />
          <TextArea
            label="Address"
            rows={2}
            hint="The name, address and logo head every PDF."
            error={errors.address?.message}
            {...register('address')}
          />
        </div>
        <Controller
          control={control}
          name="logoKey"
          render={({ field }) => <LogoField logoKey={field.value} onChange={field.onChange} />}
        />
      </div>
    </Card>
  );
}
