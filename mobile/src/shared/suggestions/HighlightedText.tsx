import type { ReactElement } from 'react';

import { Text } from '../ui';
import { splitAtMatches } from './splitAtMatches';

interface HighlightedTextProps {
  text: string;
  query: string;
}

/** Shows `text` with the matches of `query` in bold. */
export function HighlightedText({ text, query }: HighlightedTextProps): ReactElement {
  return (
    <Text color="textSecondary">
      {splitAtMatches(text, query).map((part, index) =>
        part.isMatch ? (
          <Text key={index} variant="bodyStrong">
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}
