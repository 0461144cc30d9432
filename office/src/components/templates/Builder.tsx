import { newField, type Design } from '@triplicate/domain/templates/builder';
import { fieldsProblem } from '@triplicate/domain/templates/builder-rules';
import type { Template } from '@triplicate/domain/templates/template';
import { useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { Navigate } from 'react-router';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { UnsavedChanges } from '@/components/UnsavedChanges';
import { useBuilder } from '@/hooks/useBuilder';
import { FieldInputs } from './FieldInputs';
import { KindButtons } from './KindButtons';
import { NameInputs } from './NameInputs';
import { PartList } from './PartList';
import { Preview } from './Preview';

interface Props {
  /** What to start from. Left out, the builder starts blank. */
  source?: Design;
  /** The template that saving adds a version to. Left out, saving makes a new one. */
  newest?: Template;
}

export function Builder({ source, newest }: Props) {
  const builder = useBuilder(source, newest);
  const { design, showProblems, saving, change } = builder;
  const [focusedKey, setFocusedKey] = useState<string>();
  const inputs = useRef<HTMLDivElement>(null);

  function saveOrShowFirstProblem() {
    flushSync(builder.save);

    const firstProblem = inputs.current?.querySelector<HTMLElement>(
      '[aria-invalid=true], [role=alert]',
    );
    firstProblem?.scrollIntoView({ block: 'center' });
    firstProblem?.focus();
  }

  if (saving.isSuccess) return <Navigate to="/templates" />;

  return (
    <div className="grid grid-cols-1 items-start gap-5 xl:grid-cols-[minmax(0,1fr)_20rem]">
      <div className="space-y-5">
        <div ref={inputs} className="flex flex-col gap-5">
          <NameInputs design={design} showProblems={showProblems} onChange={change} />
          <Card title="Fields">
            <PartList
              parts={design.fields}
              problem={showProblems ? fieldsProblem(design) : undefined}
              onChange={(fields) => change({ fields })}
              onFocus={setFocusedKey}
            >
              {(field) => (
                <FieldInputs
                  field={field}
                  showProblems={showProblems}
                  onChange={builder.changeField}
                />
              )}
            </PartList>
            <KindButtons
              onPick={(kind) => change({ fields: [...design.fields, newField(kind)] })}
            />
          </Card>
        </div>

        <ActionBar
          summary={
            <p className="text-secondary">Forms that are already started keep their version.</p>
          }
          error={saving.error}
        >
          <Button busy={saving.isPending} onClick={saveOrShowFirstProblem}>
            Save template
          </Button>
        </ActionBar>
      </div>

      <Preview design={design} focusedKey={focusedKey} />
      {builder.isChanged && <UnsavedChanges />}
    </div>
  );
}
