import { screen, userEvent } from '@testing-library/react-native';

import { buildCareerPlan, buildSkillGap } from '@/tests/support/builders/career';
import { buildClient } from '@/tests/support/builders/privacy';
import { buildWin } from '@/tests/support/builders/tools';
import { navigateTo, renderApp } from '@/tests/support/renderApp';

const records = {
  careerPlans: [buildCareerPlan()],
  skillGaps: [
    buildSkillGap({ skill: 'Drafting' }),
    buildSkillGap({ id: 'skill-gap-2', skill: 'Advocacy' }),
  ],
  clients: [buildClient()],
  wins: [buildWin({ text: 'Closed Northwind' })],
};

it('tags a win that is added from a skill without evidence', async () => {
  await renderApp({ records });
  await navigateTo('PromotionCase');

  await userEvent.press(screen.getByRole('button', { name: 'Add a win for Drafting' }));
  await userEvent.paste(screen.getByLabelText('What went well'), 'Drafted the agreement');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: 'Drafting' })).toHaveTextContent(/1 win/);
});

it('counts an existing win as evidence once it is tagged', async () => {
  await renderApp({ records });
  await navigateTo('WinEditor', { winId: 'win-1' });

  await userEvent.press(screen.getByRole('checkbox', { name: 'Advocacy' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await navigateTo('PromotionCase');

  expect(screen.getByText('Evidence for 1 of 2 skills')).toBeOnTheScreen();
});

it('stops counting a win as evidence once its tag is removed', async () => {
  await renderApp({ records: { ...records, wins: [buildWin({ skillGapIds: ['skill-gap-2'] })] } });
  await navigateTo('WinEditor', { winId: 'win-1' });

  await userEvent.press(screen.getByRole('checkbox', { name: 'Advocacy' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await navigateTo('PromotionCase');

  expect(screen.getByText('Evidence for 0 of 2 skills')).toBeOnTheScreen();
});

it('shares the PDF with code names by default', async () => {
  const { services } = await renderApp({ records });
  await navigateTo('CaseExport');

  await userEvent.press(screen.getByRole('button', { name: 'Share PDF' }));

  expect(services.sharing.sharedPdfs).toEqual([
    { fileName: 'promotion-case-2027-03-09.pdf', html: expect.stringContaining('Closed Client-A') },
  ]);
});

it('reports a failed export', async () => {
  const { services } = await renderApp({ records });
  services.sharing.setFailing(true);
  await navigateTo('CaseExport');

  await userEvent.press(screen.getByRole('button', { name: 'Share text' }));

  expect(await screen.findByText(/The document could not be created/)).toBeOnTheScreen();
});
