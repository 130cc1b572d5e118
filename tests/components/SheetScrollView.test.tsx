import { fireEvent, render, screen } from '@testing-library/react-native';
import { type HostInstance, Platform, ScrollView, TextInput } from 'react-native';

import { SheetScrollView } from '@/components/SheetScrollView';
import { spacing } from '@/theme/spacing';

const FIELD_TOP = 300;
const FIELD_HEIGHT = 56;

/** Returns the arguments of each `scrollTo` call. */
function resizeViewport(height: number) {
  const focusedField: Pick<HostInstance, 'measureLayout'> = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, FIELD_TOP, 320, FIELD_HEIGHT),
  };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(focusedField as HostInstance);
  render(
    <SheetScrollView contentStyle={null}>
      <TextInput />
    </SheetScrollView>,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = jest.mocked(scrollView.instance.scrollTo).mockClear();

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height } } });
  return scrollTo.mock.calls;
}

it('scrolls to a focused field below the viewport on iOS only', () => {
  const expectedOptions = { y: FIELD_TOP + FIELD_HEIGHT + spacing.xl - 200, animated: false };

  expect(resizeViewport(200)).toEqual(Platform.OS === 'ios' ? [[expectedOptions]] : []);
});

it('does not scroll while the focused field fits the viewport', () => {
  expect(resizeViewport(500)).toEqual([]);
});
