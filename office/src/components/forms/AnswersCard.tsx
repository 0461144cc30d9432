import { photosOf, printedAnswer, type Answers } from '@triplicate/domain/forms/answers';
import type { Field } from '@triplicate/domain/templates/template';
import { Card } from '@/components/Card';
import { Fact, Facts } from '@/components/Facts';
import { Photos } from '@/components/media/Photos';

export function AnswersCard({ fields, answers }: { fields: Field[]; answers: Answers }) {
  return (
    <Card title="Answers">
      <Facts>
        {fields.map((field) => {
          const answer = answers[field.key];
          const photos = photosOf(answer);

          return (
            <Fact key={field.key} label={field.label}>
              {photos.length > 0 ? <Photos photos={photos} /> : printedAnswer(field, answer)}
            </Fact>
          );
        })}
      </Facts>
    </Card>
  );
}
