import { photosOf, printedAnswer, type Answers } from '@triplicate/domain/forms/answers';
import type { Field } from '@triplicate/domain/templates/template';
import { Fact } from '@/components/Fact';
import { PhotoGrid } from '@/components/media/PhotoGrid';
import { Rows } from '@/components/Rows';

export function AnswerList({ fields, answers }: { fields: Field[]; answers: Answers }) {
  return (
    <Rows>
      {fields.map((field) => {
        const answer = answers[field.key];
        const photos = photosOf(answer);

        return (
          <Fact key={field.key} label={field.label}>
            {photos.length > 0 ? <PhotoGrid photos={photos} /> : printedAnswer(field, answer)}
          </Fact>
        );
      })}
    </Rows>
  );
}
