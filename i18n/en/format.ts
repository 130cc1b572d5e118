export const format = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  minutes: '%{minutes} min',
  hours: '%{hours} h',
  hoursAndMinutes: '%{hours} h %{minutes} min',
};
