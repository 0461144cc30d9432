import { describeDesign } from '@triplicate/domain/templates/builder';
import type { Template } from '@triplicate/domain/templates/template';
import { IoCopyOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Card } from '@/components/Card';

export function LibraryCard({ templates }: { templates: Template[] }) {
  return (
    <Card title="Library">
      <p className="text-secondary">
        These are already on every phone. Pick one to start your own from it.
      </p>
      <ul className="grid gap-3 sm:grid-cols-2 xl:grid-cols-3">
        {templates.map((template) => (
          <li key={template.id}>
            <Link
              to={`/templates/new?from=${template.id}`}
              className="flex h-full items-center gap-3 rounded-card bg-tile p-3 hover-tint"
            >
              <span className="grid size-10 shrink-0 place-items-center rounded-button bg-violet-tint text-violet">
                <IoCopyOutline aria-hidden size={20} />
              </span>
              <span>
                <span className="block font-medium">{template.name}</span>
                <span className="block text-xs text-secondary">{describeDesign(template)}</span>
              </span>
            </Link>
          </li>
        ))}
      </ul>
    </Card>
  );
}
