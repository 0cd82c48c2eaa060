import type { ReactElement } from 'react';
import { Text } from './Text';
import { SPACING } from './theme';

interface SectionLabelProps {
  text: string;
  isInsideCard?: boolean;
}

export function SectionLabel({ text, isInsideCard = false }: SectionLabelProps): ReactElement {
  const marginTop = isInsideCard ? 0 : SPACING.md;
  return (
    <Text role="heading" variant="eyebrow" color="textAccent" style={{ marginTop }}>
      {text}
    </Text>
  );
}
