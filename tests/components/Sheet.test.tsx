import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createContext, use, useState } from 'react';
import { Modal, Platform, Text } from 'react-native';

import { Sheet } from '@/components/Sheet';
import { UiProvider } from '@/components/UiProvider';

jest.useFakeTimers();

function OpenSheet(props: { hasUnsavedChanges?: boolean; onClosed?: () => void }) {
  const [isOpen, setIsOpen] = useState(true);
  return <Sheet {...props} isOpen={isOpen} title="Options" onClose={() => setIsOpen(false)} />;
}

function finishAnimations() {
  act(() => jest.advanceTimersByTime(1000));
}

it('does not render its children while closed', () => {
  const Child = jest.fn(() => null);

  render(
    <Sheet isOpen={false} title="Options" onClose={jest.fn()}>
      <Child />
    </Sheet>,
    { wrapper: UiProvider },
  );

  expect(Child).not.toHaveBeenCalled();
});

it("gives its children the caller's contexts", () => {
  const NameContext = createContext('default value');
  const Child = () => <Text>{use(NameContext)}</Text>;

  render(
    <NameContext value="provided value">
      <Sheet isOpen title="Options" onClose={jest.fn()}>
        <Child />
      </Sheet>
    </NameContext>,
    { wrapper: UiProvider },
  );

  expect(screen.getByText('provided value')).toBeOnTheScreen();
});

it('closes on the hardware back button', () => {
  render(<OpenSheet />, { wrapper: UiProvider });

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Options')).toBeNull();
});

it('calls onClosed once after closing', () => {
  const onClosed = jest.fn();
  render(<OpenSheet onClosed={onClosed} />, { wrapper: UiProvider });

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  finishAnimations();

  expect(onClosed).toHaveBeenCalledTimes(1);
});

describe('when it replaces another sheet', () => {
  function replaceSheet() {
    render(<Sheet key="first" isOpen title="First" onClose={jest.fn()} />, { wrapper: UiProvider });
    screen.rerender(<Sheet key="second" isOpen title="Second" onClose={jest.fn()} />);
  }

  it('waits for the dismissal on iOS only', () => {
    replaceSheet();

    expect(screen.queryAllByText('Second')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  });

  it('is open after the dismissal', () => {
    replaceSheet();
    finishAnimations();

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});

describe('with unsaved changes', () => {
  function answerDiscardDialog(buttonName: string) {
    render(<OpenSheet hasUnsavedChanges />, { wrapper: UiProvider });
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    fireEvent.press(screen.getByRole('button', { name: buttonName }));
    finishAnimations();
  }

  it('stays open after "Keep editing"', () => {
    answerDiscardDialog('Keep editing');

    expect(screen.getByText('Options')).toBeOnTheScreen();
  });

  it('closes after "Discard"', () => {
    answerDiscardDialog('Discard');

    expect(screen.queryByText('Options')).toBeNull();
  });
});
