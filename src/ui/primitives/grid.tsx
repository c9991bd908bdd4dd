import { Children, type ReactElement, type ReactNode } from 'react';

import { useIsLargeText } from '@/ui/theme/use-is-large-text';

import { Column, Row } from './stack';

/** Equal-width columns with equal-height rows. Large system text gets half as many columns. */
export function Grid({
  columnCount = 2,
  gap,
  children,
}: {
  columnCount?: number;
  gap?: number;
  children: ReactNode;
}): ReactElement {
  const cellsPerRow = useIsLargeText() ? Math.ceil(columnCount / 2) : columnCount;
  const cells = Children.toArray(children);
  const rowCount = Math.ceil(cells.length / cellsPerRow);

  return (
    <Column gap={gap}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <Row key={rowIndex} gap={gap} align="stretch">
          {Array.from({ length: cellsPerRow }, (_cell, columnIndex) => (
            <Column key={columnIndex} fill>
              {cells[rowIndex * cellsPerRow + columnIndex]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
