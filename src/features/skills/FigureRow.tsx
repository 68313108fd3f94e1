import type { ComponentProps, ReactNode } from 'react';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import type { ColorName } from '../../ui/colors';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

interface FigureRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing'> {
  figure: string;
  figureColor?: ColorName;
}

/** A `ListRow` that ends in a figure. With large text, the figure moves under the subtitle. */
export function FigureRow({ figure, figureColor = 'accent', ...props }: FigureRowProps): ReactNode {
  const hasStackedLayout = useHasStackedLayout();
  const figureText = (
    <Text variant="strong" color={figureColor}>
      {figure}
    </Text>
  );
  if (!hasStackedLayout) return <ListRow {...props} trailing={figureText} />;
  const subtitle = (
    <>
      {props.subtitle}
      {'\n'}
      {figureText}
    </>
  );
  return <ListRow {...props} subtitle={subtitle} lineCount={0} />;
}
