import { zodResolver } from '@hookform/resolvers/zod';
import type { Company } from '@triplicate/domain/company/company';
import {
  companySettingsSchema,
  isLocated,
  type CompanySettings,
} from '@triplicate/domain/company/settings';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { LetterheadCard } from '@/components/company/LetterheadCard';
import { ModulesCard } from '@/components/company/ModulesCard';
import { RegionCard } from '@/components/company/RegionCard';
import { Page } from '@/components/Page';
import { UnsavedChanges } from '@/components/UnsavedChanges';
import { useViewer } from '@/context/ViewerContext';
import { useSaveSettings } from '@/hooks/useCompany';

/** A new company is most likely where its admin is. */
function startingSettings(company: Company): CompanySettings {
  const { id, ...settings } = company;
  if (isLocated(company)) return settings;

  return { ...settings, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };
}

export default function CompanyPage() {
  const { company } = useViewer();
  const save = useSaveSettings();
  const form = useForm({
    resolver: zodResolver(companySettingsSchema),
    // Another admin's change shows at once, except in the fields that are being edited here.
    values: startingSettings(company),
    resetOptions: { keepDirtyValues: true },
  });

  const submit = form.handleSubmit((settings) =>
    save.mutate(settings, { onSuccess: () => form.reset(settings, { keepDirtyValues: false }) }),
  );

  return (
    <Page title="Company">
      <FormProvider {...form}>
        <form noValidate onSubmit={submit} className="flex max-w-3xl flex-col gap-5">
          <LetterheadCard />
          <RegionCard />
          <ModulesCard />
          <Button type="submit" className="self-end" busy={save.isPending}>
            Save settings
          </Button>
        </form>
      </FormProvider>
      {form.formState.isDirty && <UnsavedChanges />}
    </Page>
  );
}
