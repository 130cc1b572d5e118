import { fireEvent, screen } from '@testing-library/react-native';

import { buildCareerPlan, buildMilestone } from '@/tests/support/builders/career';
import { buildClient } from '@/tests/support/builders/privacy';
import { navigateTo, renderApp } from '@/tests/support/renderApp';

async function typeCoachMessage(text: string) {
  await renderApp({
    records: {
      clients: [buildClient({ name: 'Northwind' })],
      careerPlans: [buildCareerPlan()],
      milestones: [buildMilestone()],
    },
  });
  await navigateTo('Coach');
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

it('shows which name will be replaced before a message is sent', async () => {
  await typeCoachMessage('How do I staff the north wind deal?');

  expect(await screen.findByText('Northwind → Client-A')).toBeOnTheScreen();
});

it('adds an unlisted name without leaving the conversation', async () => {
  await typeCoachMessage('Should I pitch to Veldora?');

  fireEvent.press(screen.getByRole('button', { name: 'Add a name' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Hide Veldora' }));

  expect(screen.getByText('Should I pitch to Client-B?')).toBeOnTheScreen();
});
