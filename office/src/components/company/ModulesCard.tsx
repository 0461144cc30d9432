import type { CompanySettings } from '@triplicate/domain/company/settings';
import { useFormContext } from 'react-hook-form';
import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Fields';

export function ModulesCard() {
  const { register } = useFormContext<CompanySettings>();

  return (
    <Card title="Modules">
      <p className="text-secondary">
        A module that is off is hidden on phones and here. Its records are kept.
      </p>
      <div className="grid gap-x-4 sm:grid-cols-2">
        <Checkbox
          label="Project management"
          hint="T&M tickets and change order requests"
          {...register('modules.pm')}
        />
        <Checkbox
          label="Procurement"
          hint="Material requests, purchase orders and receiving"
          {...register('modules.procurement')}
        />
      </div>
    </Card>
  );
}
