import { splitIntoBlocks } from '@/domain/privacy/splitIntoBlocks';

it.each(['a line\n', 'word ', '澜😀'])('loses nothing of a long text made of %j', (unit) => {
  const text = unit.repeat(2_000);

  expect(splitIntoBlocks(text).join('')).toBe(text);
});

it('splits a long line between words', () => {
  const [firstBlock] = splitIntoBlocks('Client-A '.repeat(500));

  expect(firstBlock).toBe('Client-A '.repeat(166));
});
