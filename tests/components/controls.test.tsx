import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { LabeledSlider } from '@/components/LabeledSlider';
import { ProgressBar } from '@/components/ProgressBar';
import { RatingInput } from '@/components/RatingInput';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { UiProvider } from '@/components/UiProvider';

function renderControl(control: ReactElement) {
  render(control, { wrapper: UiProvider });
}

describe('Button', () => {
  it.each(['isBusy', 'isDisabled'])('ignores a press while %s', async (propName) => {
    const onPress = jest.fn();
    renderControl(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  it('is named by a hidden label', () => {
    renderControl(<TextField label="Search" isLabelHidden value="memo" />);

    expect(screen.getByLabelText('Search')).toHaveDisplayValue('memo');
  });

  it('shows its error instead of its hint', () => {
    renderControl(<TextField label="Title" hint="A few words" error="Too long" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Too long');
    expect(screen.queryByText('A few words')).toBeNull();
  });
});

describe('SwitchRow', () => {
  it('is one switch that toggles on a press', () => {
    const onChange = jest.fn();
    renderControl(<SwitchRow title="Reminders" isOn onChange={onChange} />);

    fireEvent.press(screen.getByRole('switch', { checked: true }));

    expect(onChange).toHaveBeenCalledWith(false);
  });
});

describe('ChipGroup', () => {
  const options = [
    { value: 'wins', label: 'Wins' },
    { value: 'steps', label: 'Steps' },
  ];

  it.each([
    { selected: 'steps', role: 'radio' },
    { selected: ['steps'], role: 'checkbox' },
  ])('exposes the selection $selected as a checked $role', ({ selected, role }) => {
    renderControl(
      <ChipGroup label="Kind" options={options} selected={selected} onSelect={jest.fn()} />,
    );

    expect(screen.getByRole(role, { checked: true })).toHaveAccessibleName('Steps');
  });
});

describe('RatingInput', () => {
  it('reports the pressed rating', () => {
    const onChange = jest.fn();
    renderControl(<RatingInput label="Drafting" value={2} onChange={onChange} />);

    fireEvent.press(screen.getByRole('radio', { name: 'Drafting: 4 of 5' }));

    expect(onChange).toHaveBeenCalledWith(4);
  });
});

describe('ProgressBar', () => {
  it.each([
    [0.25, 25],
    [1.4, 100],
    [NaN, 0],
  ])('shows the ratio %d as %d percent', (ratio, expectedPercentage) => {
    renderControl(<ProgressBar ratio={ratio} accessibilityLabel="Capacity" />);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercentage });
  });
});

describe('ErrorBoundary', () => {
  it('renders its children again on "Try again"', () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const Child = jest.fn((): ReactElement => {
      throw new Error('Render failed');
    });
    renderControl(
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>,
    );
    consoleError.mockRestore();
    Child.mockReturnValue(<Text>Recovered</Text>);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});

describe('LabeledSlider', () => {
  it.each([
    { actionName: 'increment', value: 6, expectedValue: 6.5 },
    { actionName: 'decrement', value: 6, expectedValue: 5.5 },
    { actionName: 'increment', value: 10, expectedValue: 10 },
    { actionName: 'decrement', value: 0, expectedValue: 0 },
  ])(
    "moves from $value to $expectedValue on a screen reader's $actionName",
    ({ actionName, value, expectedValue }) => {
      const onChange = jest.fn();
      renderControl(
        <LabeledSlider
          label="Sleep"
          minLabel="0 h"
          maxLabel="10 h"
          step={0.5}
          value={value}
          onChange={onChange}
        />,
      );

      fireEvent(screen.getByRole('adjustable', { name: 'Sleep' }), 'accessibilityAction', {
        nativeEvent: { actionName },
      });

      expect(onChange).toHaveBeenCalledWith(expectedValue);
    },
  );
});
