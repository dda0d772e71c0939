import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SearchResultList } from './SearchResultList';

const SCROLL_EVENT = {
  nativeEvent: {
    contentOffset: { y: 100 },
    contentSize: { height: 1000 },
    layoutMeasurement: { height: 500 },
  },
};

const createList = (name) => (
  <SearchResultList
    testID="list"
    searchKey={name}
    data={[name]}
    renderItem={({ item }) => <Text>{item}</Text>}
  />
);

describe('SearchResultList', () => {
  it("reuses a row's view for the next search", () => {
    render(createList('Sirius'));
    const firstRow = screen.getByText('Sirius');

    screen.rerender(createList('Vega'));

    expect(screen.getByText('Vega') === firstRow).toBe(true);
  });

  it('replaces a scrolled list for the next search, which returns it to the top', () => {
    render(createList('Sirius'));
    const firstList = screen.getByTestId('list');
    fireEvent.scroll(firstList, SCROLL_EVENT);

    screen.rerender(createList('Vega'));

    expect(screen.getByTestId('list') === firstList).toBe(false);
  });

  it('renders further ahead once it is scrolled', () => {
    render(createList('Sirius'));
    const initialWindowSize = screen.getByTestId('list').props.windowSize;

    fireEvent.scroll(screen.getByTestId('list'), SCROLL_EVENT);

    expect(screen.getByTestId('list').props.windowSize).toBeGreaterThan(initialWindowSize);
  });
});
