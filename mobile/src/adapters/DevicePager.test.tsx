import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { DevicePager } from './DevicePager';

function renderPager(onPageChange = jest.fn()) {
  render(
    <DevicePager height={300} onPageChange={onPageChange}>
      <View key="first" />
      <View key="second" />
    </DevicePager>,
  );
}

describe('DevicePager', () => {
  it('has a height, without which it collapses inside a scroll view', () => {
    renderPager();

    expect(screen.root).toHaveStyle({ height: 300 });
  });

  it('reports the index of the selected page', () => {
    const onPageChange = jest.fn();
    renderPager(onPageChange);

    fireEvent(screen.root, 'pageSelected', { nativeEvent: { position: 1 } });

    expect(onPageChange).toHaveBeenCalledWith(1);
  });
});
