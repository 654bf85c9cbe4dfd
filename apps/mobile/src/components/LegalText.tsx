import type { LegalDocument } from '@coach/domain/legal';
import type { ReactElement } from 'react';
import { Section } from '../ui/Section.tsx';
import { Text } from '../ui/Text.tsx';

export function LegalText({ document }: { document: LegalDocument }): ReactElement {
  return (
    <>
      <Text variant="quote">{document.summary}</Text>
      {document.sections.map(({ heading, paragraphs }) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Section>
      ))}
    </>
  );
}
