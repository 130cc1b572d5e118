import { meetingTimeFormSchema, taskFormSchema } from '@/domain/planner/formSchemas';

it.each([
  ['1:30', 90],
  ['1h30', 90],
  ['5', 5],
  ['10 h', 600],
  ['4', undefined],
  ['601', undefined],
])("reads a task's minutes %j as %s", (text, expectedMinutes) => {
  expect(taskFormSchema.shape.minutes.safeParse(text).data).toBe(expectedMinutes);
});

it.each([
  ['1:30', 90],
  ['1h30', 90],
  ['0', 0],
  ['24 h', 1440],
  ['1441', undefined],
  ['', undefined],
])("reads a day's meeting time %j as %s", (text, expectedMinutes) => {
  expect(meetingTimeFormSchema.shape.minutes.safeParse(text).data).toBe(expectedMinutes);
});
