import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { UiProvider } from '@/components/UiProvider';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();

function Editor({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const navigation = useNavigation();
  const guard = useDiscardGuard(hasUnsavedChanges);

  function saveChanges() {
    guard.allowLeaving();
    navigation.goBack();
  }

  return (
    <>
      <Button label="Close" onPress={navigation.goBack} />
      <Button label="Save" onPress={saveChanges} />
      <DiscardDialog {...guard.dialogProps} />
    </>
  );
}

function renderEditor(editorProps: { hasUnsavedChanges: boolean }) {
  render(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Editor' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Editor">{() => <Editor {...editorProps} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: UiProvider },
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  act(() => jest.advanceTimersByTime(1000));
}

it('leaves an unchanged editor without asking', () => {
  renderEditor({ hasUnsavedChanges: false });

  pressButton('Close');

  expect(screen.UNSAFE_queryByType(Editor)).toBeNull();
});

it('stays in the editor after "Keep editing"', () => {
  renderEditor({ hasUnsavedChanges: true });

  pressButton('Close');
  pressButton('Keep editing');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('leaves the editor after "Discard"', () => {
  renderEditor({ hasUnsavedChanges: true });

  pressButton('Close');
  pressButton('Discard');

  expect(screen.UNSAFE_queryByType(Editor)).toBeNull();
});

it('leaves without asking after a save', () => {
  renderEditor({ hasUnsavedChanges: true });

  pressButton('Save');

  expect(screen.UNSAFE_queryByType(Editor)).toBeNull();
});
