import { detectChatTopic } from '@/domain/coach/chatTopics';
import { coach } from '@/i18n/en/coach';

it.each(Object.entries(coach.openers))('detects the topic %s in its opener', (topic, opener) => {
  expect(detectChatTopic(opener)).toBe(topic);
});

it.each(['I am so tired, I can’t go on', 'I have had SUICIDAL thoughts this week'])(
  'gives a crisis priority over other topics in "%s"',
  (message) => {
    expect(detectChatTopic(message)).toBe('crisis');
  },
);

it.each([
  'I can not go on like this',
  'I wish I was dead',
  'i wanna die',
  'I keep thinking about taking my own life',
  "Life isn't worth living",
])('detects a crisis in "%s"', (message) => {
  expect(detectChatTopic(message)).toBe('crisis');
});

it.each([
  'This deal is killing me',
  "I can't go on holiday in May",
  "I can't go on Thursday",
  'I spend my life in meetings',
  'Should I send it all to the partner?',
  'How do I upskill myself?',
  'I want to diet',
])('detects no crisis in "%s"', (message) => {
  expect(detectChatTopic(message)).not.toBe('crisis');
});
