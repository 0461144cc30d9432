import { fireEvent, render, screen } from '@testing-library/react-native';
import { field } from '@triplicate/domain/templates/fields';
import { Dimensions } from 'react-native';
import { ViewerContext } from '@/context/ViewerContext';
import { RowsAnswer } from './RowsAnswer';

const columns = [field('shortText', 'area', 'Area'), field('shortText', 'work', 'Work')];
const rows = [
  { id: 'first', cells: { area: 'Roof', work: 'Conduit' } },
  { id: 'second', cells: { area: 'Lobby', work: 'Lights' } },
];

it.each([
  ['once, over a table, where there is room', { width: 400, fontScale: 1 }, 1],
  ['on each row where it is narrow', { width: 200, fontScale: 1 }, 2],
  ['on each row when the text is large', { width: 400, fontScale: 2 }, 2],
])('names a column %s', async (_where, { width, fontScale }, times) => {
  Dimensions.set({ window: { width, height: 844, fontScale } });
  await render(
    <ViewerContext value={{ company: {} }}>
      <RowsAnswer field={field('rows', 'areas', 'Areas', { columns })} answer={rows} />
    </ViewerContext>,
  );

  await fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width } } });

  expect(screen.getAllByText('Area')).toHaveLength(times);
});
