import { use, useState } from 'react';
import { DeclineForm } from './DeclineForm';
import { DocumentView } from './DocumentView';
import { EndPage, type Ending } from './EndPage';
import type { Link } from './link';
import { SignForm } from './SignForm';

export function SigningPage({ opening }: { opening: Promise<Link> }) {
  const link = use(opening);
  const [name, setName] = useState('');
  const [answered, setAnswered] = useState<Ending>();

  if (answered) return <EndPage ending={answered} companyName={link.companyName} />;
  if (link.state !== 'open') return <EndPage ending={link.state} companyName={link.companyName} />;

  return (
    <>
      <title>{`Sign ${link.document.title} · ${link.companyName}`}</title>
      <DocumentView document={link.document} />
      <SignForm
        consent={link.consent}
        name={name}
        onName={setName}
        onSigned={() => setAnswered('justSigned')}
      />
      {link.canDecline && (
        <DeclineForm
          companyName={link.companyName}
          name={name}
          onName={setName}
          onDeclined={() => setAnswered('justDeclined')}
        />
      )}
      <p className="text-center text-xs text-secondary">Sent with Triplicate</p>
    </>
  );
}
