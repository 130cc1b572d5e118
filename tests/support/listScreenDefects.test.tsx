import { render } from '@testing-library/react-native';
import { Pressable, Text, TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { getText, type TranslationKey } from '@/i18n/getText';

import { listScreenDefects } from './listScreenDefects';

it.each([
  {
    title: 'a control without a role',
    element: <Pressable aria-label="Save" />,
    expectedDefect: /has no role/,
  },
  {
    title: 'an icon button without a label',
    element: (
      <Pressable role="button">
        <Icon name="add" />
      </Pressable>
    ),
    expectedDefect: /has no label/,
  },
  { title: 'a text field without a label', element: <TextInput />, expectedDefect: /has no label/ },
  {
    title: 'a control inside an accessible view',
    element: (
      <View accessible>
        <Pressable role="button" aria-label="Save" />
      </View>
    ),
    expectedDefect: /inside another accessible view/,
  },
  {
    title: 'a missing translation',
    element: <Text>{getText('unknown.key' as TranslationKey)}</Text>,
    expectedDefect: /Missing translation/,
  },
  {
    title: 'a message without its value',
    element: <View aria-label={getText('common.clearField')} />,
    expectedDefect: /Missing translation or value/,
  },
  {
    title: 'text outside a Text component',
    element: <View>{0}</View>,
    expectedDefect: /outside a Text component/,
  },
])('reports $title', ({ element, expectedDefect }) => {
  render(element);

  expect(listScreenDefects()).toEqual([expect.stringMatching(expectedDefect)]);
});
