import type { Scorecard } from '@coach/domain/scorecard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';

interface HighlightSectionProps {
  title: string;
  highlights: { quote: string; caption: string }[];
}

function HighlightSection({ title, highlights }: HighlightSectionProps): ReactElement | null {
  if (highlights.length === 0) return null;
  return (
    <Section title={title}>
      {highlights.map(({ quote, caption }, index) => (
        <View key={quote} accessible role="figure">
          <Text variant="quote">“{quote}”</Text>
          {caption !== highlights[index + 1]?.caption && (
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          )}
        </View>
      ))}
    </Section>
  );
}

/** A quote that earned nothing goes under a neutral heading, and a repeated quote or caption is shown once. */
export function Highlights({
  scorecard: { highlights, highlightDetails },
}: {
  scorecard: Scorecard;
}): ReactElement {
  const first = { quote: highlights[0], ...highlightDetails[0] };
  const second = { quote: highlights[1], ...highlightDetails[1] };
  const distinctHighlights = first.quote === second.quote ? [first] : [first, second];
  return (
    <>
      <HighlightSection
        title="What worked"
        highlights={distinctHighlights.filter(({ isPraise }) => isPraise)}
      />
      <HighlightSection
        title="What you said"
        highlights={distinctHighlights.filter(({ isPraise }) => !isPraise)}
      />
    </>
  );
}
