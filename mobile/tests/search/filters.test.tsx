import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { updateSearch, useSearchStore } from '@/entities/search';
import { CATEGORIES } from '@/shared/api';

import { getRequests } from '../support/apiServer';
import { fillField, pressControl } from '../support/controls';
import { disconnectDevice } from '../support/device';
import { layOutMap, renderApp } from '../support/renderApp';

const RANGE_ERROR = /The maximum must be at least 10,000\sm²/;

async function openFilters(search = {}) {
  updateSearch({ categories: ['property'], ...search });
  const device = await renderApp({ path: '/filters' });
  await screen.findByText('Nearby');
  return device;
}

function getApplyButton() {
  return screen.getByLabelText(/^Show .*results?$/);
}

async function enterInvertedRange() {
  await fillField('Hall area min', '10,000');
  await fillField('Hall area max', '5,000');
  await screen.findByText(RANGE_ERROR);
}

/** Returns the search that results. */
async function applyFilters() {
  fireEvent.press(getApplyButton());
  await waitFor(() => expect(screen.queryByText('Nearby')).not.toBeOnTheScreen());
  return useSearchStore.getState();
}

describe('a range', () => {
  it('disables Apply when min exceeds max', async () => {
    await openFilters();

    await enterInvertedRange();

    expect(getApplyButton()).toBeDisabled();
  });

  it('loses its error when min is lowered', async () => {
    await openFilters();
    await enterInvertedRange();

    await fillField('Hall area min', '1000');

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  });

  it('explains a negative number', async () => {
    await openFilters();

    await fillField('Ceiling height min', '-3');

    expect(await screen.findByText('Please enter a number of 0 or more.')).toBeOnTheScreen();
  });

  it('names its category while it is invalid and another one is shown', async () => {
    await openFilters();
    await enterInvertedRange();

    await pressControl('Parks', 'radio');

    expect(await screen.findByText(/correct your input under “Properties”/)).toBeOnTheScreen();
  });

  it('accepts a digit appended to a grouped number', async () => {
    await openFilters({ filters: { property: { hallAreaM2: { min: 1000 } } } });

    await fillField('Hall area min', '1,0000');

    expect((await applyFilters()).filters.property).toEqual({ hallAreaM2: { min: 10_000 } });
  });

  it('replaces a typed number with the step that the slider is moved to', async () => {
    await openFilters();
    await fillField('Hall area min', '1234');

    fireEvent(screen.getByTestId('slider-property.hallAreaM2'), 'valueChange', 7);

    expect(screen.getByLabelText('Hall area min')).toHaveDisplayValue('10,000');
  });
});

if (Platform.OS === 'ios') {
  describe('VoiceOver', () => {
    it('moves a slider by one step', async () => {
      await openFilters({ filters: { property: { hallAreaM2: { min: 10_000 } } } });

      // fireEvent would also find a handler that the native view never receives.
      const { onAccessibilityAction } = screen.getByRole('adjustable', { name: 'Hall area' }).props;
      act(() => onAccessibilityAction({ nativeEvent: { actionName: 'increment' } }));

      expect(screen.getByLabelText('Hall area min')).toHaveDisplayValue('15,000');
    });

    it('announces a range error', async () => {
      await openFilters();

      await enterInvertedRange();

      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        expect.stringMatching(RANGE_ERROR),
      );
    });
  });
}

describe('Apply', () => {
  it('counts the matches of the edited filters', async () => {
    await openFilters({ q: 'Unna' });

    await pressControl('Heated', 'switch');

    await waitFor(() =>
      expect(getRequests('/listings/within').at(-1).body).toEqual({
        categories: ['property'],
        q: 'Unna',
        filters: { property: { heated: true } },
      }),
    );
    expect(await screen.findByText('Show 1 result')).toBeOnTheScreen();
  });

  it.each([
    ['a segment', () => pressControl('Rent', 'radio'), { offer: 'rent' }],
    ['a range', () => fillField('Ceiling height min', '10,5'), { ceilingHeightM: { min: 10.5 } }],
    ['a number', () => fillField('Monthly rent per m² max', '6.50'), { maxRentPerM2: 6.5 }],
    ['a stepper', () => pressControl('Increase Loading docks'), { minDocks: 1 }],
    ['a chip', () => pressControl('Industrial (GI)', 'checkbox'), { landUse: ['gi'] }],
  ])('applies the value of %s', async (_name, editControl, expected) => {
    await openFilters();
    await editControl();

    expect((await applyFilters()).filters.property).toEqual(expected);
  });

  it('shows the selected category alone', async () => {
    await openFilters({ categories: CATEGORIES });
    await pressControl('Storage', 'radio');
    await pressControl('Chilled', 'checkbox');

    expect((await applyFilters()).categories).toEqual(['warehouse']);
  });

  it('keeps all categories when only POI proximity is set', async () => {
    await openFilters({ categories: CATEGORIES });
    await pressControl('Airport', 'switch');

    expect(await applyFilters()).toMatchObject({
      categories: CATEGORIES,
      filters: { maxPoiKm: { airport: 40 } },
    });
  });

  it('keeps the filters of a category that is not shown', async () => {
    await openFilters();
    await pressControl('Heated', 'switch');
    await pressControl('Storage', 'radio');

    expect((await applyFilters()).filters).toEqual({ property: { heated: true } });
  });

  it('lists the nationwide results when opened from the Search tab', async () => {
    await renderApp({ path: '/search' });
    fireEvent.press(await screen.findByLabelText('Filters'));

    fireEvent.press(await screen.findByText('Show 28 results'));
    await layOutMap();

    expect(await screen.findByRole('heading', { name: '28 results' })).toBeOnTheScreen();
  });

  it('is disabled offline, with the reason', async () => {
    const device = await openFilters();
    await screen.findByText('Show 7 results');

    disconnectDevice(device);

    expect(await screen.findByText('Filters need a connection.')).toBeOnTheScreen();
    expect(getApplyButton()).toBeDisabled();
  });
});

describe('Reset', () => {
  it('clears the values of every category', async () => {
    await openFilters({ filters: { property: { heated: true }, park: { minPlotM2: 5000 } } });

    fireEvent.press(screen.getByText('Reset'));
    await pressControl('Parks', 'radio');

    expect((await applyFilters()).filters).toEqual({});
  });

  it('clears invalid text', async () => {
    await openFilters();
    await fillField('Hall area min', 'large');

    fireEvent.press(screen.getByText('Reset'));

    expect(screen.getByLabelText('Hall area min')).toHaveDisplayValue('');
  });
});

describe('the screen', () => {
  it('shows an availability date from an earlier day as selected', async () => {
    await openFilters({ filters: { property: { availableBy: '2020-07-09' } } });

    expect(screen.getByLabelText('Available by 9 Jul 2020')).toBeChecked();
  });

  it('asks before it discards changes', async () => {
    await openFilters();
    await fillField('Hall area min', '5000');

    await pressControl('Close');

    expect(await screen.findByText('Discard your input?')).toBeOnTheScreen();
  });
});
