import type { ReactElement } from 'react';
import { Column, Row } from '@/components/ui/Layout';

/** Two buttons that share a line equally. */
export function ButtonPair({
  children: [left, right],
}: {
  children: [ReactElement, ReactElement];
}): ReactElement {
  return (
    <Row>
      <Column fill>{left}</Column>
      <Column fill>{right}</Column>
    </Row>
  );
}
